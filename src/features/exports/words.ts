import {defineWords} from '@/i18n/words';

export const useWords = defineWords('exports', {
  toExcel: {en: 'Export to Excel', ar: 'تصدير إلى Excel', ku: 'هەناردە بۆ Excel'},
  reading: {
    en: 'Reading the books. Rows so far: {{rows}}',
    ar: 'جارٍ قراءة الدفاتر. الصفوف حتى الآن: {{rows}}',
    ku: 'دەفتەرەکان دەخوێندرێنەوە. ڕیزەکان تا ئێستا: {{rows}}',
  },
  building: {
    en: 'Building the workbook. Rows: {{rows}}',
    ar: 'جارٍ إنشاء الملف. الصفوف: {{rows}}',
    ku: 'فایلەکە دروست دەکرێت. ڕیزەکان: {{rows}}',
  },
  full: {en: 'Full export', ar: 'تصدير كامل', ku: 'هەناردەی تەواو'},
  fullTitle: {
    en: 'Everything that the shop owns, in one file',
    ar: 'كل بيانات المحل في ملف واحد',
    ku: 'هەموو زانیارییەکانی دوکان لە یەک فایلدا',
  },
  fullHint: {
    en: 'Clients, balances, receipts, prices, corrections, staff and the activity log, as of one moment. It holds no passwords, but keep it as safe as the books themselves.',
    ar: 'الزبائن والأرصدة والوصولات والأسعار والتصحيحات والموظفون وسجل النشاط، كما هي في لحظة واحدة. لا يحوي كلمات مرور، لكن احفظه كما تحفظ الدفاتر.',
    ku: 'کڕیاران، باڵانس، پسوڵە، نرخ، ڕاستکردنەوە، کارمەندان و تۆماری چالاکی، وەک لە یەک ساتدا هەن. وشەی نهێنیی تێدا نییە، بەڵام وەک دەفتەرەکان بیپارێزە.',
  },
  start: {en: 'Export everything', ar: 'تصدير كل شيء', ku: 'هەناردەکردنی هەمووی'},
  downloading: {
    en: 'Downloading: {{megabytes}} MB so far',
    ar: 'جارٍ التنزيل: {{megabytes}} ميغابايت حتى الآن',
    ku: 'دادەگیرێت: تا ئێستا {{megabytes}} مێگابایت',
  },
  broken: {
    en: 'The download broke off, so there is no export. Try again.',
    ar: 'انقطع التنزيل فلم يكتمل التصدير. حاول من جديد.',
    ku: 'داگرتنەکە پچڕا و هەناردە نەکرا. دووبارە هەوڵ بدەرەوە.',
  },
  unshared: {
    en: 'The export is not saved anywhere yet. Share or save it to finish.',
    ar: 'لم يُحفظ الملف في أي مكان بعد. شاركه أو احفظه لإتمام التصدير.',
    ku: 'فایلەکە هێشتا لە هیچ شوێنێک پاشەکەوت نەکراوە. بۆ تەواوکردن هاوبەشی بکە یان پاشەکەوتی بکە.',
  },
  shareAgain: {en: 'Share or save', ar: 'مشاركة أو حفظ', ku: 'هاوبەشکردن یان پاشەکەوتکردن'},
  done: {en: 'Done: {{name}} was shared.', ar: 'تم: جرت مشاركة {{name}}.', ku: 'تەواو: {{name}} هاوبەش کرا.'},
});
