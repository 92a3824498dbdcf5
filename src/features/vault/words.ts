import {defineWords} from '@/i18n/words';

export const useWords = defineWords('vault', {
  net: {en: 'Net position', ar: 'الصافي', ku: 'باڵانسی پوخت'},
  stock: {en: 'In stock', ar: 'الموجود', ku: 'لە قاسەدا'},
  liabilities: {en: 'Owed to clients', ar: 'أمانات الزبائن', ku: 'ئەمانەتی کڕیاران'},
  netGold: {en: 'All gold, net, as 24k', ar: 'صافي الذهب كله بعيار 24', ku: 'پوختی هەموو زێڕ بە عەیاری 24'},
  short: {en: 'Short', ar: 'عجز', ku: 'کەمە'},
  ownStock: {en: "Shop's own stock", ar: 'رصيد المحل الخاص', ku: 'سەرمایەی دوکان'},
  empty: {en: 'The vault is empty', ar: 'القاصة فارغة', ku: 'قاسەکە بەتاڵە'},
  emptyHint: {
    en: "It fills as clients bring, and as the owner records the shop's own stock.",
    ar: 'تمتلئ بإيداعات الزبائن وبما يسجّله صاحب المحل من رصيده الخاص.',
    ku: 'بە هێنانی کڕیاران و تۆمارکردنی سەرمایەی دوکان لەلایەن خاوەنەوە پڕ دەبێت.',
  },
  holders: {en: 'Largest holders', ar: 'أكبر الأرصدة', ku: 'زۆرترین باڵانسەکان'},
  noHolders: {en: 'No client holds any', ar: 'لا يملك أي زبون منه شيئًا', ku: 'هیچ کڕیارێک لەمەی نییە'},
  noMovements: {en: 'No movements yet', ar: 'لا حركات بعد', ku: 'هێشتا هیچ جووڵەیەک نییە'},
  noMovementsHint: {
    en: 'The owner records what the shop itself puts in or takes out.',
    ar: 'يسجّل صاحب المحل ما يضعه المحل نفسه أو يخرجه.',
    ku: 'خاوەن ئەوە تۆمار دەکات کە دوکان خۆی دایدەنێت یان دەریدەهێنێت.',
  },
  record: {en: 'Record a movement', ar: 'تسجيل حركة', ku: 'تۆمارکردنی جووڵە'},
  recorded: {en: 'Movement recorded', ar: 'سُجّلت الحركة', ku: 'جووڵەکە تۆمار کرا'},
  direction: {en: 'Direction', ar: 'الاتجاه', ku: 'ئاراستە'},
  in: {en: 'Into the vault', ar: 'إلى القاصة', ku: 'بۆ ناو قاسە'},
  out: {en: 'Out of the vault', ar: 'من القاصة', ku: 'لە قاسەوە'},
  neverEdited: {
    en: 'An entry is never edited. To mend one, record the opposite.',
    ar: 'لا يُعدَّل القيد أبدًا. لتصحيحه سجّل عكسه.',
    ku: 'تۆمار هەرگیز دەستکاری ناکرێت. بۆ چاککردنی، پێچەوانەکەی تۆمار بکە.',
  },
});
