import { defineConfig } from 'orval';

export default defineConfig({
  dinkline: {
    input: 'server/openapi.json',
    output: {
      target: 'src/api/generated/api.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      urlEncodeParameters: true,
      override: {
        header: () => ['Generated from server/openapi.json by `npm run generate:client`.'],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
