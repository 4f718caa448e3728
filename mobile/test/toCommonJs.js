// A Jest transformer for libraries that ship only as ES modules. Babel takes 20 s over the PDF parser alone.
const { transformSync } = require('esbuild');

exports.process = (source, sourcefile) => ({ code: transformSync(source, { sourcefile, format: 'cjs' }).code });
