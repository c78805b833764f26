/** Writes to stdout a JPEG of the paperwork whose fields are the JSON in the first argument. */
import { createPaperworkPdf } from '@lindero/dev/paperwork/pdf';
import { createPhoto } from '@lindero/dev/paperwork/photo';

process.stdout.write(await createPhoto(await createPaperworkPdf(JSON.parse(process.argv[2]))));
