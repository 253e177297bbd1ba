import type { Call, Reply } from './control';

export async function callApi(url: string, { method, path, headers = {}, body, file }: Call): Promise<Reply> {
  const request: RequestInit = { method, headers };
  if (file) {
    const form = new FormData();
    form.append('file', new Blob([Buffer.from(file.base64, 'base64')]), file.name);
    request.body = form;
  } else if (body !== undefined) {
    request.body = typeof body === 'string' ? body : JSON.stringify(body);
    request.headers = { 'content-type': 'application/json', ...headers };
  }
  const response = await fetch(`${url}/api${path}`, request);
  const isJson = response.headers.get('content-type')?.includes('json');
  // Not `response.text()`, which would drop a CSV's byte order mark.
  const text = Buffer.from(await response.arrayBuffer()).toString();
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    body: isJson ? JSON.parse(text) : text,
  };
}
