// Writes the OpenAPI document from the contract. With --check, fails if the committed one is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { openApiOf } from '@pg-booking/api/http/openApi';
import { routes } from '@pg-booking/shared/routes';

const FILE = 'docs/openapi.json';
const document = `${JSON.stringify(openApiOf(routes), null, 1)}\n`;

if (!process.argv.includes('--check')) writeFileSync(FILE, document);
else if (readFileSync(FILE, 'utf8') !== document) {
  console.error(`${FILE} is out of date. Run "npm run openapi" and commit it.`);
  process.exit(1);
}
