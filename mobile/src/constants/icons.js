export const PROPERTY_TYPE_ICONS = {
  comercial: 'storefront-outline',
  habitacional: 'home-outline',
  industrial: 'cube-outline',
  terreno: 'map-outline',
  oficinas: 'business-outline',
};
