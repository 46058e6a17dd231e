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

export const http: Http = {
  async request(request) {
    const {status, headers, data} = await client.request<string>(request);
    return {status, data, location: String(headers.location ?? '')};
  },
};
