const {PDFDocument, StandardFonts} = require('pdf-lib');
const sharp = require('sharp');
const {drawLandscape} = require('./landscape');

const SIGNATURE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="300">
  <rect width="600" height="300" fill="#fff"/>
  <path fill="none" stroke="#0b2a5b" stroke-width="5" stroke-linecap="round"
    d="M60 220C90 40 130 60 110 210 160 60 200 80 175 205c30-50 50-50 55-10s40-70 60-20
       90-20 85-85-45 30-35 115c40-70 50 10 90 0s70-20 110-45"/>
</svg>`;

const createPhotoFile = async ({
  name = 'River.jpg',
  palette = 'dawn',
} = {}) => ({
  name,
  mimeType: 'image/jpeg',
  buffer: await sharp(Buffer.from(drawLandscape(palette)))
    .jpeg({quality: 85})
    .toBuffer(),
});

const createSignatureFile = async () => ({
  name: 'signature.png',
  mimeType: 'image/png',
  buffer: await sharp(Buffer.from(SIGNATURE_SVG)).png().toBuffer(),
});

const createPdfFile = async ({
  name = 'Agenda.pdf',
  title = 'Agenda',
  paragraphs = ['Opening prayer and welcome.', 'Lunch is served at noon.'],
  pageCount = 1,
} = {}) => {
  const pdf = await PDFDocument.create();
  const titleFont = await pdf.embedFont(StandardFonts.TimesRomanBold);
  const bodyFont = await pdf.embedFont(StandardFonts.TimesRoman);

  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
    const page = pdf.addPage([612, 792]);
    page.setFont(bodyFont);
    page.drawText(title, {x: 56, y: 710, size: 28, font: titleFont});
    page.drawText(paragraphs.join('\n \n'), {
      x: 56,
      y: 660,
      size: 20,
      lineHeight: 28,
      maxWidth: 500,
    });
    page.drawText(`Page ${pageNumber}`, {x: 56, y: 48, size: 14});
  }

  const buffer = Buffer.from(await pdf.save());
  return {name, mimeType: 'application/pdf', buffer};
};

module.exports = {createPdfFile, createPhotoFile, createSignatureFile};
