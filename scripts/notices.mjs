// Writes the open-source notices from the installed dependencies. With --check it only compares.
import {existsSync, readdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join, resolve} from 'node:path';

const OUTPUT = 'src/assets/notices.json';

/** What our dependencies bring along to build or test with, which no phone runs. */
const TOOLING =
  /^(@types\/|@babel\/(?!runtime$)|babel-|metro-(?!runtime$)|@react-native\/(codegen|community-cli-plugin|gradle-plugin)$|@expo\/|hermes-compiler$|yargs$|commander$|tinyglobby$|react-devtools-core$|ws$)/;

const manifestOf = folder =>
  JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));

function locate(name, from) {
  const folder = join(from, 'node_modules', name);
  return existsSync(folder) || dirname(from) === from
    ? folder
    : locate(name, dirname(from));
}

const folders = new Set([resolve('.')]);
for (const folder of folders) {
  for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
    if (!TOOLING.test(name)) {
      folders.add(locate(name, folder));
    }
  }
}
folders.delete(resolve('.'));

const texts = [];
const textIndex = raw => {
  const text = raw.replace(/\r\n/g, '\n').trim();
  return texts.includes(text) ? texts.indexOf(text) : texts.push(text) - 1;
};

const found = new Map();
for (const folder of folders) {
  const {name, version, license} = manifestOf(folder);
  const text = readdirSync(folder)
    .filter(file => /^(licen[cs]e|copying|notice)/i.test(file))
    .sort()
    .map(file => readFileSync(join(folder, file), 'utf8'))
    .join('\n\n');
  found.set(`${name} ${version}`, {
    name,
    version,
    license: license ?? '',
    text: textIndex(text),
  });
}
found.set('roboto', {
  name: 'Roboto',
  version: '',
  license: 'OFL-1.1',
  text: textIndex(readFileSync('src/assets/fonts/OFL.txt', 'utf8')),
});

const packages = [...found.keys()].sort().map(key => found.get(key));
const json = `${JSON.stringify({packages, texts}, null, 1)}\n`;
if (!process.argv.includes('--check')) {
  writeFileSync(OUTPUT, json);
} else if (readFileSync(OUTPUT, 'utf8') !== json) {
  console.error(`${OUTPUT} is out of date. Run: npm run notices`);
  process.exit(1);
}
