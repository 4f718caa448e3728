// Run as a worker, pdf.js starts listening by itself.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';
