import { PropertyScreen } from './PropertyScreen.js';

export const PROPERTY_ROUTES = { Property: PropertyScreen };
