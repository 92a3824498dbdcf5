import {PDFDocument} from 'pdf-lib';
import {read, utils} from 'xlsx';

/** Each page of a PDF, in whole millimetres. */
export async function pagesOf({bytes}) {
  const millimetres = points => Math.round((points * 25.4) / 72);
  return (await PDFDocument.load(bytes))
    .getPages()
    .map(page => [millimetres(page.getWidth()), millimetres(page.getHeight())]);
}

export function workbookOf({bytes}) {
  const book = read(bytes, {cellNF: true});
  const sheets = book.SheetNames.map(name => book.Sheets[name]);
  return {book, sheets, rows: sheets.map(sheet => utils.sheet_to_json(sheet))};
}

/** Shares a PDF, and also gives the HTML that it was made from. */
export async function sharePaper(phone, button = 'Share PDF') {
  const request = phone.page.waitForRequest('**/stand-in/pdf');
  const file = await phone.share(button);
  const {html} = (await request).postDataJSON();
  return {...file, html, body: html.slice(html.indexOf('<body>'))};
}
