import {defineWords} from '@/i18n/words';

export const useWords = defineWords('scan', {
  title: {en: 'Scan', ar: 'مسح الرمز', ku: 'سکانکردن'},
  aim: {
    en: "Point at a receipt or a client's card",
    ar: 'وجّه الكاميرا إلى وصل أو بطاقة زبون',
    ku: 'کامێراکە ڕووەو پسوڵە یان کارتی کڕیار بکە',
  },
  aimAtCard: {
    en: "Point at the client's card",
    ar: 'وجّه الكاميرا إلى بطاقة الزبون',
    ku: 'کامێراکە ڕووەو کارتی کڕیار بکە',
  },
  unknown: {en: 'Not a code from this shop', ar: 'هذا الرمز ليس من هذا المحل', ku: 'ئەم کۆدە هی ئەم دوکانە نییە'},
  notACard: {
    en: "That is a receipt. Scan the client's card.",
    ar: 'هذا وصل. امسح بطاقة الزبون.',
    ku: 'ئەوە پسوڵەیە. کارتی کڕیارەکە سکان بکە.',
  },
  denied: {en: 'The camera is off for Ayar', ar: 'الكاميرا غير مسموحة لعيار', ku: 'کامێرا بۆ عەیار کوژاوەتەوە'},
  deniedHint: {
    en: 'Ayar uses it only to read QR codes. Allow it, or type the code.',
    ar: 'يستخدمها عيار لقراءة رموز QR فقط. اسمح بها أو اكتب الرمز.',
    ku: 'عەیار تەنها بۆ خوێندنەوەی کۆدی QR بەکاری دەهێنێت. ڕێگەی پێ بدە یان کۆدەکە بنووسە.',
  },
  noCamera: {en: 'No camera is available', ar: 'لا توجد كاميرا متاحة', ku: 'هیچ کامێرایەک بەردەست نییە'},
  noCameraHint: {en: 'Type the code instead.', ar: 'اكتب الرمز بدلًا من ذلك.', ku: 'لە جیاتیی ئەوە کۆدەکە بنووسە.'},
  typeCode: {en: 'Or type a code', ar: 'أو اكتب الرمز', ku: 'یان کۆدەکە بنووسە'},
  typeHint: {
    en: "A receipt's 16 letters, its number, or a client's code.",
    ar: 'أحرف الوصل الستة عشر، أو رقمه، أو رمز الزبون.',
    ku: '16 پیتی پسوڵە، ژمارەکەی، یان کۆدی کڕیار.',
  },
  open: {en: 'Open', ar: 'فتح', ku: 'کردنەوە'},
  which: {en: 'Which one do you mean?', ar: 'أيهما تقصد؟', ku: 'مەبەستت کامیانە؟'},
});
