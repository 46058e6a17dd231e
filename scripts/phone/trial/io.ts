/** The native modules that move bytes, on a scratch folder and the stand-in devices. */
import {createHash} from 'node:crypto';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import type {Site} from '../../../standin';
import {inProject, type System} from '../project';

export type Emit = (event: string, detail: unknown) => void;

interface Request {
  method?: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data?: {string?: string; base64?: string};
}

async function ask(site: Site, {method, url, headers, data = {}}: Request) {
  const isStandIn = site.devices.some(({address: {host, port}}) =>
    url.startsWith(`http://${host}:${port}/`),
  );
  if (!isStandIn) {
    throw new Error(`${url} is not a stand-in.`);
  }
  const body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
  const reply = await fetch(url, {method, headers, body, redirect: 'manual'});
  return {
    statusCode: reply.status,
    headers: Object.fromEntries(reply.headers),
    bytes: Buffer.from(await reply.arrayBuffer()),
  };
}

export function networking(system: System, site: Site, emit: Emit) {
  async function send(id: number, request: Request, type: string) {
    const reply = await ask(site, request).catch(() => null);
    if (reply) {
      const {statusCode, headers, bytes} = reply;
      const body = bytes.toString(type === 'base64' ? 'base64' : 'utf8');
      emit('didReceiveNetworkResponse', [id, statusCode, headers, request.url]);
      emit('didReceiveNetworkDataProgress', [id, bytes.length, bytes.length]);
      emit('didReceiveNetworkData', [id, body]);
    }
    emit('didCompleteNetworkResponse', [id, reply ? null : 'No link', false]);
  }
  let lastId = 0;
  const onIos = (
    request: Request & {responseType: string},
    begin: (id: number) => void,
  ) => {
    begin(++lastId);
    void send(lastId, request, request.responseType);
  };
  const onAndroid = (
    method: string,
    url: string,
    id: number,
    headers: Request['headers'],
    data: Request['data'],
    type: string,
  ) => send(id, {method, url, headers, data}, type);
  return {sendRequest: system === 'ios' ? onIos : onAndroid};
}

async function stat(file: string) {
  const found = await fs.stat(file);
  const type = Number(found.isDirectory());
  return {name: path.basename(file), path: file, size: found.size, type};
}

export const fileSystem = (folder: string, site: Site) => ({
  getConstants: () => ({
    DocumentDirectoryPath: `${folder}/documents`,
    CachesDirectoryPath: `${folder}/caches`,
    MainBundlePath: inProject('src/assets/fonts'),
    FileTypeRegular: 0,
    FileTypeDirectory: 1,
  }),
  stat,
  exists: (file: string) => stat(file).then(Boolean, () => false),
  mkdir: (file: string) => fs.mkdir(file, {recursive: true}),
  unlink: (file: string) => fs.rm(file, {recursive: true}),
  moveFile: (from: string, to: string) => fs.rename(from, to),
  copyFile: (from: string, to: string) => fs.copyFile(from, to),
  readDir: async (file: string) =>
    Promise.all((await fs.readdir(file)).map(name => stat(`${file}/${name}`))),
  readFile: (file: string) => fs.readFile(file, 'base64'),
  readFileAssets: (file: string) =>
    fs.readFile(inProject('src/assets', file), 'base64'),
  read: async (file: string, length: number, start: number) =>
    (await fs.readFile(file)).toString('base64', start, start + length),
  writeFile: (file: string, text: string) => fs.writeFile(file, text, 'base64'),
  appendFile: (file: string, text: string) =>
    fs.appendFile(file, text, 'base64'),
  hash: async (file: string, kind: string) =>
    createHash(kind)
      .update(await fs.readFile(file))
      .digest('hex'),
  getFSInfo: async () => ({freeSpace: 1e10}),
  async downloadFile(job: {fromUrl: string; toFile: string}) {
    const {bytes, ...head} = await ask(site, {url: job.fromUrl, headers: {}});
    await fs.writeFile(job.toFile, bytes);
    return head;
  },
});
