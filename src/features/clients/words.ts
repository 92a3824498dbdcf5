import {defineWords} from '@/i18n/words';

export const useWords = defineWords('clients', {
  search: {en: 'Name, phone or code', ar: 'الاسم أو الهاتف أو الرمز', ku: 'ناو، تەلەفوون یان کۆد'},
  count: {
    en: {one: '1 client', other: '{{shown}} clients'},
    ar: {
      zero: 'لا زبائن',
      one: 'زبون واحد',
      two: 'زبونان',
      few: '{{shown}} زبائن',
      many: '{{shown}} زبونًا',
      other: '{{shown}} زبون',
    },
    ku: '{{shown}} کڕیار',
  },
  none: {
    en: 'No clients yet — add your first client',
    ar: 'لا زبائن بعد — أضف أول زبون',
    ku: 'هێشتا هیچ کڕیارێک نییە — یەکەم کڕیارت زیاد بکە',
  },
  noneHint: {
    en: 'Their gold, silver, dollars and dinars will show here.',
    ar: 'سيظهر هنا ما لهم من ذهب وفضة ودولار ودينار.',
    ku: 'زێڕ و زیو و دۆلار و دینارەکانیان لێرە دەردەکەون.',
  },
  noMatch: {en: 'No client matches', ar: 'لا يوجد زبون مطابق', ku: 'هیچ کڕیارێک نەدۆزرایەوە'},
  noMatchHint: {
    en: 'Try part of the name, the phone or the code.',
    ar: 'جرّب جزءًا من الاسم أو الهاتف أو الرمز.',
    ku: 'بەشێک لە ناو، تەلەفوون یان کۆد تاقی بکەرەوە.',
  },
  archivedMatches: {en: 'Show archived ({{shown}})', ar: 'عرض المؤرشفين ({{shown}})', ku: 'ئەرشیفکراوەکان ({{shown}})'},
  arrange: {en: 'Sort and filter', ar: 'الترتيب والتصفية', ku: 'ڕیزکردن و پاڵاوتن'},
  recent: {en: 'Recent first', ar: 'الأحدث أولًا', ku: 'نوێترین'},
  name: {en: 'By name', ar: 'حسب الاسم', ku: 'بەپێی ناو'},
  largest: {en: 'Largest holding', ar: 'الأكبر رصيدًا', ku: 'زۆرترین باڵانس'},
  showArchived: {en: 'Archived clients', ar: 'الزبائن المؤرشفون', ku: 'کڕیارە ئەرشیفکراوەکان'},
  addClient: {en: 'Add client', ar: 'إضافة زبون', ku: 'زیادکردنی کڕیار'},
  editClient: {en: 'Edit client', ar: 'تعديل الزبون', ku: 'دەستکاریی کڕیار'},
  codeLater: {
    en: 'A short code is given when you save.',
    ar: 'يُعطى رمز قصير عند الحفظ.',
    ku: 'لە کاتی پاشەکەوتکردندا کۆدێکی کورتی پێ دەدرێت.',
  },
  sameName: {
    en: 'Another client has this name: {{client}}',
    ar: 'زبون آخر بهذا الاسم: {{client}}',
    ku: 'کڕیارێکی تر هەمان ناوی هەیە: {{client}}',
  },
  samePhone: {
    en: 'Another client has this phone: {{client}}',
    ar: 'زبون آخر بهذا الهاتف: {{client}}',
    ku: 'کڕیارێکی تر هەمان ژمارەی هەیە: {{client}}',
  },
  added: {en: 'Added with code {{code}}', ar: 'أُضيف بالرمز {{code}}', ku: 'بە کۆدی {{code}} زیاد کرا'},
  choose: {en: 'Choose a client', ar: 'اختر زبونًا', ku: 'کڕیارێک هەڵبژێرە'},
  recentClients: {en: 'Recent clients', ar: 'آخر الزبائن', ku: 'دوایین کڕیاران'},
  menu: {en: 'Client options', ar: 'خيارات الزبون', ku: 'هەڵبژاردەکانی کڕیار'},
  archive: {en: 'Archive', ar: 'أرشفة', ku: 'ئەرشیفکردن'},
  archiveHint: {
    en: 'A client with receipts cannot be deleted. Archiving hides the client and stops new receipts, until you restore them.',
    ar: 'لا يمكن حذف زبون له وصولات. الأرشفة تخفيه وتوقف الوصولات الجديدة إلى أن تسترجعه.',
    ku: 'کڕیارێک پسوڵەی هەبێت ناسڕدرێتەوە. ئەرشیفکردن دەیشارێتەوە و پسوڵەی نوێی بۆ ناکرێت تا دەیگەڕێنیتەوە.',
  },
  stillHolds: {
    en: 'The shop still owes this client:',
    ar: 'ما زال لهذا الزبون عند المحل:',
    ku: 'ئەم کڕیارە هێشتا ئەمانەی لای دوکانە:',
  },
  restore: {en: 'Restore', ar: 'استرجاع', ku: 'گەڕاندنەوە'},
  restoreHint: {
    en: 'The client returns to the list, and can have receipts again.',
    ar: 'يعود الزبون إلى القائمة ويمكن إصدار وصولات له.',
    ku: 'کڕیارەکە دەگەڕێتەوە لیستەکە و پسوڵەی بۆ دەکرێتەوە.',
  },
  delete: {en: 'Delete', ar: 'حذف', ku: 'سڕینەوە'},
  deleteHint: {
    en: 'This client has no receipts. Deleting cannot be undone.',
    ar: 'ليس لهذا الزبون وصولات. لا يمكن التراجع عن الحذف.',
    ku: 'ئەم کڕیارە هیچ پسوڵەیەکی نییە. سڕینەوە ناگەڕێتەوە.',
  },
  deleted: {en: 'Client deleted', ar: 'حُذف الزبون', ku: 'کڕیارەکە سڕایەوە'},
});
