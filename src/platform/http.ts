import axios from 'axios';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import type {Http} from './contracts';
import {CONNECTION_HEADERS} from './httpHeaders';

const client = axios.create({
  // As text, React Native drops a whole packet for one byte that is not UTF-8,
  // such as in the name of a neighbour's network.
  responseType: 'arraybuffer',
  transformResponse: (bytes: ArrayBuffer) =>
    new TextDecoder().decode(new Uint8Array(bytes)),
  // React Native would open the system's cookie store.
  withCredentials: false,
  validateStatus: null,
  maxRedirects: 0,
  proxy: false,
  // A cached reply would make a dead device look online.
  headers: {'Cache-Control': 'no-cache, no-store', ...CONNECTION_HEADERS},
});

/** `uploadCounts` is how many times the system counts each byte that it sends. */
export const createHttp = (uploadCounts = 1): Http => ({
  async request({onUploadProgress, ...request}) {
    const {status, headers, data} = await client.request<string>({
      ...request,
      // axios takes React Native's Blob for a plain object.
      ...(request.headers?.['Content-Type'] && {transformRequest: []}),
      // axios caps its own `loaded` at the total.
      onUploadProgress:
        onUploadProgress &&
        (({event}) => onUploadProgress({loaded: event.loaded / uploadCounts})),
    });
    return {status, data, location: String(headers.location ?? '')};
  },
});

export const http = createHttp();
