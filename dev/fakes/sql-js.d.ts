// This build embeds its WebAssembly, so it loads in Jest and Metro alike. @types/sql.js omits it.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
