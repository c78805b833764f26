/** Opens the picker of `source`, which is `camera` or `gallery`. Resolves to `{ isDenied?, uris }`. */
export function pickPhotos({ capture }, source) {
  return source === 'camera' ? capture.takePhoto() : capture.pickPhotos();
}
