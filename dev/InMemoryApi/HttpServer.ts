import {createServer, type IncomingMessage, type Server, type ServerResponse} from 'node:http';
import {buffer} from 'node:stream/consumers';

import type {ApiResponse, InMemoryApiServer} from './InMemoryApiServer';

const PREVIEW_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

/** Serves `api`, `GET /health`, and `POST /dev/switches`, which takes any of the Switches. */
export function createHttpServer(api: InMemoryApiServer): Server {
  return createServer(async (request, response) => {
    const {origin = ''} = request.headers;
    if (PREVIEW_ORIGIN_PATTERN.test(origin)) {
      response.setHeader('Access-Control-Allow-Origin', origin);
      response.setHeader('Access-Control-Allow-Headers', 'authorization, content-type');
    }
    const apiResponse = await handleHttpRequest(api, request).catch((error: unknown) => ({
      status: 422,
      body: {detail: String(error)},
    }));
    if (apiResponse) {
      sendResponse(response, apiResponse);
    } else {
      response.destroy();
    }
  });
}

async function handleHttpRequest(
  api: InMemoryApiServer,
  request: IncomingMessage,
): Promise<ApiResponse | null> {
  const {method = 'GET', url = '/'} = request;
  if (method === 'OPTIONS' || url === '/health') {
    return {status: 200, body: {status: 'ok'}};
  }
  const body = await readBody(request);
  if (url === '/dev/switches') {
    return {status: 200, body: Object.assign(api.switches, body)};
  }
  const token = request.headers.authorization?.replace('Bearer ', '');
  return api.handleRequest({method, url, token, body});
}

async function readBody(request: IncomingMessage): Promise<unknown> {
  const content = await buffer(request);
  const contentType = request.headers['content-type'] ?? '';
  if (!contentType.startsWith('multipart/form-data')) {
    return content.length > 0 ? JSON.parse(content.toString()) : undefined;
  }
  const headers = {'content-type': contentType};
  const form = await new Response(new Uint8Array(content), {headers}).formData();
  // React Native's global FormData type, which has no get(), hides Node's.
  const file = (form as unknown as {get(name: string): Blob}).get('file');
  return Buffer.from(await file.arrayBuffer());
}

function sendResponse(response: ServerResponse, {status, body}: ApiResponse): void {
  const isFile = Buffer.isBuffer(body);
  response.writeHead(status, {
    'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
  });
  response.end(isFile ? body : JSON.stringify(body));
}
