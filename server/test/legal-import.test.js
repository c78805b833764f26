import { once } from 'node:events';
import { createServer } from 'node:http';
import { loadFixedLegalSources } from '@lindero/dev/stand-ins/fixed-legal-sources';
import { createAdmin } from '@lindero/dev/testing/fixtures';
import { runVendorCommand } from '@lindero/dev/testing/server-process';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { importStatutes } from '../src/modules/legal/import/service.js';
import {
  listDirectoryStatutes,
  listDownloadableStatutes,
} from '../src/modules/legal/import/statute-files.js';
import {
  askQuestion,
  createStatuteDirectory,
  createTextPdf,
  deleteStatutes,
  getSource,
  importTexts,
  listStatutes,
  WAREHOUSE_LAW,
} from './legal-fixtures.js';
import { setUpServer } from './set-up-server.js';

const server = await setUpServer();
const admin = await createAdmin(server);

const AMENDED_LAW = {
  ...WAREHOUSE_LAW,
  content: `Última reforma DOF 05-06-2026\n${WAREHOUSE_LAW.content.replace('un extintor', 'dos extintores')}`,
};

beforeEach(() => deleteStatutes(server));

async function importDirectory(statutes) {
  const directory = await createStatuteDirectory(statutes);
  return importStatutes(server.context, await listDirectoryStatutes(directory));
}

async function getFirstSource() {
  const [statute] = await listStatutes(admin);
  return getSource(admin, statute.firstSourceId);
}

describe('the import command', () => {
  async function runImport(statutes) {
    return runVendorCommand('import-statutes.js', {
      args: [await createStatuteDirectory(statutes)],
      environment: { DATABASE_URL: server.context.config.DATABASE_URL },
    });
  }

  test('prints the article count of each statute', async () => {
    const output = await runImport([WAREHOUSE_LAW]);

    expect(output).toContain('ley-bodegas: 4 articles (3 in force, 1 repealed)');
  });

  test('exits with 1 and names the cause for a scan', async () => {
    const scan = { ...WAREHOUSE_LAW, file: 'ley.pdf', content: await createTextPdf('') };

    await expect(runImport([scan])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('scan with no text layer'),
    });
  });
});

describe('importing a directory', () => {
  test('a PDF gives the same source as its text', async () => {
    await importDirectory([WAREHOUSE_LAW]);
    const textSource = await getFirstSource();
    const content = await createTextPdf(WAREHOUSE_LAW.content);

    const { failures } = await importDirectory([{ ...WAREHOUSE_LAW, file: 'ley.pdf', content }]);

    expect(failures).toEqual([]);
    expect(await getFirstSource()).toEqual(textSource);
  });

  test('a file without articles leaves the stored edition in force', async () => {
    await importDirectory([WAREHOUSE_LAW]);

    await importDirectory([{ ...WAREHOUSE_LAW, content: 'Página no encontrada' }]);

    expect(await listStatutes(admin)).toMatchObject([{ articleCount: 3 }]);
  });

  test('an unreadable statute does not stop the others', async () => {
    await importDirectory([{ ...WAREHOUSE_LAW, slug: 'corrupta', file: 'ley.pdf' }, WAREHOUSE_LAW]);

    expect(await listStatutes(admin)).toMatchObject([{ slug: 'ley-bodegas' }]);
  });

  test('text in another encoding is refused with the cause', async () => {
    const content = Buffer.from(WAREHOUSE_LAW.content, 'latin1');

    const { failures } = await importDirectory([{ ...WAREHOUSE_LAW, content }]);

    expect(failures[0].reason).toContain('utf-8');
  });

  test('an invalid catalog is refused with the field', async () => {
    await expect(importDirectory([{ ...WAREHOUSE_LAW, jurisdiction: 'Texas' }])).rejects.toThrow(
      '[0].jurisdiction',
    );
  });
});

describe('downloading', () => {
  async function importFromPublisher(handleRequest) {
    const publisher = createServer(handleRequest).listen(0, '127.0.0.1');
    onTestFinished(() => publisher.close());
    await once(publisher, 'listening');
    const officialUrl = `http://127.0.0.1:${publisher.address().port}/ley.pdf`;
    const catalog = [
      { ...WAREHOUSE_LAW, officialUrl },
      { ...WAREHOUSE_LAW, officialUrl, slug: 'jalisco-ley-bodegas', jurisdiction: 'Jalisco' },
    ];
    return importStatutes(server.context, listDownloadableStatutes(catalog));
  }

  test('imports the federal PDFs with the date that they print', async () => {
    const pdfBytes = await createTextPdf(AMENDED_LAW.content);

    await importFromPublisher((request, response) => response.end(pdfBytes));

    expect(await listStatutes(admin)).toMatchObject([
      { slug: 'ley-bodegas', publishedOn: '2026-06-05' },
    ]);
  });

  test('reports the status of a failed download', async () => {
    const { failures } = await importFromPublisher((request, response) =>
      response.writeHead(404).end(),
    );

    expect(failures[0].reason).toContain('HTTP status 404');
  });
});

describe('importing a new edition', () => {
  beforeEach(() => importTexts(server, [WAREHOUSE_LAW]));

  test('the running server answers with the new text', async () => {
    await askQuestion(admin, 'extintores por andén de carga');

    await importTexts(server, [AMENDED_LAW]);

    const answer = await askQuestion(admin, 'extintores por andén de carga');
    expect(answer.citations).toMatchObject([
      { excerpt: expect.stringContaining('dos extintores') },
    ]);
  });

  test('an earlier source keeps its text and points to its replacement', async () => {
    const { id, text, publishedOn } = await getFirstSource();

    await importTexts(server, [AMENDED_LAW]);

    const replacement = { id: (await getFirstSource()).id };
    expect(await getSource(admin, id)).toMatchObject({
      text,
      publishedOn,
      isReplaced: true,
      replacement,
    });
  });

  test('a source that was repealed has no replacement', async () => {
    const { id } = await getFirstSource();

    await importTexts(server, [
      { ...WAREHOUSE_LAW, content: 'Artículo 1. Derogado\nArtículo 2. Otro.' },
    ]);

    expect(await getSource(admin, id)).toMatchObject({ isReplaced: true, replacement: null });
  });

  test('an unchanged article keeps its id', async () => {
    const { next } = await getFirstSource();

    await importTexts(server, [AMENDED_LAW]);

    expect((await getFirstSource()).next).toEqual(next);
  });
});

test('a search index that another release stored is rebuilt', async () => {
  await importTexts(server, [WAREHOUSE_LAW]);
  await server.context.database.directory
    .updateTable('legalSearchIndexes')
    .set({ releaseHash: 'earlier', content: Buffer.from('another format') })
    .execute();

  const answer = await askQuestion(admin, 'extintores por andén de carga');

  expect(answer.citations).toMatchObject([{ article: '1' }]);
});

describe('with nothing imported', () => {
  test('an answer says that the repository is empty', async () => {
    expect(await askQuestion(admin, '¿Quién paga las reparaciones?')).toMatchObject({
      text: 'No encontré una fuente para responder',
      details: { notice: 'El repositorio legal aún no tiene leyes cargadas.' },
    });
  });

  test('the fixed sources answer under an unofficial title', async () => {
    await loadFixedLegalSources(server.context);

    const answer = await askQuestion(admin, '¿Quién paga las reparaciones de un local rentado?');

    expect(answer.citations[0].label).toMatch(/^Resumen no oficial: Código Civil/);
  });

  test('the fixed sources are not loaded over an import', async () => {
    await importTexts(server, [WAREHOUSE_LAW]);

    await loadFixedLegalSources(server.context);

    expect(await listStatutes(admin)).toHaveLength(1);
  });
});
