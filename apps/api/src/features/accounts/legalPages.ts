import { TERMS_VERSION } from '@pg-booking/shared/schemas/accounts';
import { COLORS } from '@pg-booking/shared/theme';
import type { FastifyInstance } from 'fastify';
import type { Services } from '../../context';
import { LEGAL_SECTIONS } from './legalText';

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

function renderPage(operatorContact = 'Write to support from Profile in the app.') {
  const sections = [
    ...LEGAL_SECTIONS,
    { id: 'contact', title: 'Contact the operator', paragraphs: [operatorContact] },
  ].map(
    ({ id, title, paragraphs }) =>
      `<h2 id="${id}">${title}</h2>${paragraphs.map((text) => `<p>${escapeHtml(text)}</p>`).join('')}`,
  );
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Privacy and terms</title>
<style>
  body { max-width: 40rem; margin: auto; padding: 24px; font: 16px/1.5 system-ui, sans-serif; color: ${COLORS.ink.DEFAULT} }
  h2 { margin-top: 32px; color: ${COLORS.brand.DEFAULT} }
</style>
<main><h1>Privacy and terms</h1><p>Version ${TERMS_VERSION}</p>${sections.join('')}</main>
</html>`;
}

export function serveLegalPages(app: FastifyInstance, { operatorContact }: Services) {
  const page = renderPage(operatorContact);
  app.get('/legal', (_, reply) => reply.type('text/html; charset=utf-8').send(page));
}
