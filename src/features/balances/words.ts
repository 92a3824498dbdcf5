import {defineWords} from '@/i18n/words';

export const useWords = defineWords('balances', {
  totalValue: {en: 'Total value', ar: 'القيمة الكلية', ku: 'کۆی بەها'},
  value: {en: 'Value', ar: 'القيمة', ku: 'بەها'},
  showAs: {
    en: 'Shows the gold as {{karat}}k',
    ar: 'يعرض الذهب بعيار {{karat}}',
    ku: 'زێڕەکە بە عەیاری {{karat}} پیشان دەدات',
  },
  balances: {en: 'Balances', ar: 'الأرصدة', ku: 'باڵانسەکان'},
  history: {en: 'History', ar: 'السجل', ku: 'مێژوو'},
  statement: {en: 'Statement', ar: 'كشف حساب', ku: 'کەشفی حساب'},
  statementHint: {
    en: 'Balances and movements for any dates',
    ar: 'الأرصدة والحركات لأي فترة',
    ku: 'باڵانس و جووڵەکان بۆ هەر ماوەیەک',
  },
  archivedNotice: {
    en: 'This client is archived, so no receipt can be issued.',
    ar: 'هذا الزبون مؤرشف، فلا يمكن إصدار وصل له.',
    ku: 'ئەم کڕیارە ئەرشیف کراوە، بۆیە پسوڵەی بۆ ناکرێت.',
  },
  filter: {en: 'Filter', ar: 'تصفية', ku: 'پاڵاوتن'},
  showResults: {en: 'Show', ar: 'عرض', ku: 'پیشاندان'},
  dates: {en: 'Dates', ar: 'الفترة', ku: 'ماوە'},
  allTime: {en: 'All time', ar: 'كل الفترات', ku: 'هەموو کات'},
  thisMonth: {en: 'This month', ar: 'هذا الشهر', ku: 'ئەم مانگە'},
  lastMonth: {en: 'Last month', ar: 'الشهر الماضي', ku: 'مانگی پێشوو'},
  theStart: {en: 'The start', ar: 'البداية', ku: 'سەرەتا'},
  noReceipts: {en: 'No receipts yet', ar: 'لا وصولات بعد', ku: 'هێشتا هیچ پسوڵەیەک نییە'},
  noReceiptsHint: {
    en: 'Every bring, take, convert and transfer will show here.',
    ar: 'سيظهر هنا كل إيداع وسحب وتبديل وحوالة.',
    ku: 'هەموو هێنان و بردن و گۆڕینەوە و حەواڵەیەک لێرە دەردەکەوێت.',
  },
  noneMatch: {en: 'No movements found', ar: 'لا توجد حركات', ku: 'هیچ جووڵەیەک نەدۆزرایەوە'},
  noneMatchHint: {
    en: 'Try other dates, or a wider filter.',
    ar: 'جرّب فترة أخرى أو تصفية أوسع.',
    ku: 'ماوەیەکی تر یان پاڵاوتنێکی فراوانتر تاقی بکەرەوە.',
  },
  nothingHeld: {
    en: 'Nothing was held in this period',
    ar: 'لم يكن هناك رصيد في هذه الفترة',
    ku: 'لەم ماوەیەدا هیچ باڵانسێک نەبووە',
  },
  movements: {en: 'Movements', ar: 'الحركات', ku: 'جووڵەکان'},
  overTime: {en: 'The balance over time', ar: 'الرصيد عبر الزمن', ku: 'باڵانس بە درێژایی کات'},
  sentTo: {en: 'To {{client}}', ar: 'إلى {{client}}', ku: 'بۆ {{client}}'},
  receivedFrom: {en: 'From {{client}}', ar: 'من {{client}}', ku: 'لە {{client}}'},
  page: {en: 'Page {{page}} of {{pages}}', ar: 'صفحة {{page}} من {{pages}}', ku: 'لاپەڕەی {{page}} لە {{pages}}'},
  details: {en: 'Details', ar: 'التفاصيل', ku: 'وردەکاری'},
});
