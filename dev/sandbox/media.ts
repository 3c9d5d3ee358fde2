import path from 'node:path';

import express, { Router } from 'express';

const DEMO_MEDIA_DIRECTORY = path.resolve(__dirname, '../demo-media');

/** Serves the demo media and the copies of uploaded files. `?agentId=` limits a request to that agent's copies. */
export function createMediaRouter(): Router {
  const files = new Map<string, { agentId: string; bytes: Buffer }>();

  function listFileNames(agentId: unknown): string[] {
    return [...files].filter(([, file]) => file.agentId === agentId).map(([fileName]) => fileName);
  }

  return Router()
    .get('/', (request, response) => response.json(listFileNames(request.query.agentId)))
    .delete('/', (request, response) => {
      listFileNames(request.query.agentId).forEach((fileName) => files.delete(fileName));
      response.json({});
    })
    .use(express.static(DEMO_MEDIA_DIRECTORY))
    .put('/:fileName', express.raw({ type: () => true, limit: '200mb' }), ({ params, query, body }, response) => {
      files.set(params.fileName, { agentId: String(query.agentId), bytes: body });
      response.json({});
    })
    .get('/:fileName', ({ params, query }, response) => {
      const file = files.get(params.fileName);
      if (!file || (query.agentId ?? file.agentId) !== file.agentId) response.sendStatus(404);
      else response.type(path.extname(params.fileName)).send(file.bytes);
    })
    .delete('/:fileName', ({ params, query }, response) => {
      if (files.get(params.fileName)?.agentId === query.agentId) files.delete(params.fileName);
      response.json({});
    });
}
