import { files } from './files.js';

afterEach(() => files.deleteDirectory('session'));

test('writing creates the missing directories', async () => {
  await files.writeText('session/user/snapshot.json', '{}');

  expect(await files.listDirectory('session/user')).toEqual(['snapshot.json']);
});

test('writing replaces an existing file', async () => {
  await files.writeText('session/snapshot.json', 'first');

  await files.writeText('session/snapshot.json', 'second');

  expect(await files.readText('session/snapshot.json')).toBe('second');
});

test('moving leaves no copy at the source', async () => {
  await files.writeText('session/photo.jpg', 'photo');

  await files.moveFrom(files.getUri('session/photo.jpg'), 'session/draft/page.jpg');

  expect(await files.listDirectory('session')).toEqual(['draft']);
});

test('a directory that does not exist is listed as empty', async () => {
  expect(await files.listDirectory('session')).toEqual([]);
});

test('a URI escapes the characters that Android rejects', () => {
  expect(files.getUri('session/Bodega [Ñ^2].zip')).toMatch(/\/Bodega%20%5B%C3%91%5E2%5D\.zip$/);
});
