import {directionOf, type Language} from '@ayar/core/text/language';
import {type CellObject, utils, type WorkSheet, write} from 'xlsx';

import type {Cell, SheetData} from './cells';

const WIDEST = 40;

function cellOf(cell: Cell): CellObject | undefined {
  // Excel would read a typed "_x0041_" as its own escape for "A".
  if (typeof cell === 'string') return {t: 's', v: cell.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_')};
  if (typeof cell === 'number') return {t: 'n', v: cell};
  return cell ? {t: 'n', v: cell.value, z: cell.format} : undefined;
}

/** A number too wide for its column shows as ####, so number columns allow for the largest. */
const widthOf = (cell: Cell) =>
  typeof cell === 'string' ? Math.min(cell.length + 2, WIDEST) : cell && typeof cell === 'object' ? 18 : 10;

function sheetOf({headings, rows}: SheetData): WorkSheet {
  const all = [headings, ...rows];
  return Object.assign(
    all.map(row => row.map(cellOf)),
    {
      '!ref': utils.encode_range({r: 0, c: 0}, {r: rows.length, c: headings.length - 1}),
      '!cols': headings.map((_, column) => ({
        wch: all.reduce((widest, row) => Math.max(widest, widthOf(row[column])), 0),
      })),
    },
  );
}

/** An .xlsx file, as base64. */
export function workbookOf(sheets: SheetData[], language: Language): string {
  const book = utils.book_new();
  book.Workbook = {Views: [{RTL: directionOf(language) === 'rtl'}]};
  for (const sheet of sheets) utils.book_append_sheet(book, sheetOf(sheet), sheet.name);
  return write(book, {type: 'base64', bookType: 'xlsx', compression: true, bookSST: true}) as string;
}
