// Puts the two WebAssembly files where their loaders look, so the browser needs no other host.
const { cpSync } = require('node:fs');
const path = require('node:path');

const sqlite = require.resolve('@sqlite.org/sqlite-wasm/sqlite3.wasm');
const files = {
  'canvaskit.wasm': require.resolve('canvaskit-wasm/bin/full/canvaskit.wasm'),
  // SQLite looks beside its worker's script, whose address differs between export and dev server.
  '_expo/static/js/web/sqlite3.wasm': sqlite,
  'node_modules/@op-engineering/op-sqlite/lib/module/sqlite3.wasm': sqlite,
};

for (const [to, from] of Object.entries(files)) cpSync(from, path.join(__dirname, 'public', to));
