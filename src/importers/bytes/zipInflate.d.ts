// The package names a declaration file for this entry point, but does not ship it.
declare module '@zip.js/zip.js/lib/zip-no-worker-inflate.js' {
  export * from '@zip.js/zip.js';
}
