import axios from 'axios';

import { PREVIEW_URL } from './environment';

/** Requests the bundle once, which keeps its first build out of the first test's timeout. */
export default async function buildPreview(): Promise<void> {
  const { data: html } = await axios.get<string>(PREVIEW_URL);
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  await axios.get(`${PREVIEW_URL}${bundlePath}`, { responseType: 'arraybuffer' });
}
