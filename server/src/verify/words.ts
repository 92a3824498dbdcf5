import type {Phrase} from '@ayar/core/text/language';

export const WORDS = {
  active: {en: 'This receipt is genuine', ar: 'هذا الوصل أصلي', ku: 'ئەم پسوڵەیە ڕەسەنە'},
  activeHint: {
    en: 'Check that the figures below match your paper.',
    ar: 'تأكّد من أن الأرقام أدناه تطابق ورقتك.',
    ku: 'دڵنیا بەوە کە ژمارەکانی خوارەوە وەک کاغەزەکەتن.',
  },
  corrected: {en: 'This receipt was corrected', ar: 'تم تصحيح هذا الوصل', ku: 'ئەم پسوڵەیە ڕاست کراوەتەوە'},
  correctedHint: {
    en: 'Receipt {{number}} replaces it. Ask the shop for that one.',
    ar: 'حلّ محلّه الوصل {{number}}. اطلبه من المحل.',
    ku: 'پسوڵەی {{number}} جێی گرتووەتەوە. لە دوکانەکە داوای بکە.',
  },
  void: {en: 'This receipt is void', ar: 'هذا الوصل مُبطَل', ku: 'ئەم پسوڵەیە پووچەڵ کراوە'},
  voidHint: {
    en: 'The shop has reversed it, so it no longer counts.',
    ar: 'أبطله المحل، فلم يعد معتمدًا.',
    ku: 'دوکانەکە پووچەڵی کردووەتەوە و ئیتر کاری پێ ناکرێت.',
  },
  notFound: {en: 'Receipt not found', ar: 'الوصل غير موجود', ku: 'پسوڵەکە نەدۆزرایەوە'},
  notFoundHint: {
    en: 'Check the link against the code on your paper, or ask the shop.',
    ar: 'طابق الرابط مع الرمز المطبوع على ورقتك، أو اسأل المحل.',
    ku: 'بەستەرەکە لەگەڵ کۆدی سەر کاغەزەکەت بەراورد بکە، یان لە دوکانەکە بپرسە.',
  },
  unchecked: {en: 'The receipt could not be checked', ar: 'تعذّر التحقق من الوصل', ku: 'نەتوانرا پسوڵەکە بپشکنرێت'},
  number: {en: 'Receipt number', ar: 'رقم الوصل', ku: 'ژمارەی پسوڵە'},
  type: {en: 'Type', ar: 'النوع', ku: 'جۆر'},
  status: {en: 'Status', ar: 'الحالة', ku: 'دۆخ'},
  from: {en: 'From', ar: 'من', ku: 'لە'},
  to: {en: 'To', ar: 'إلى', ku: 'بۆ'},
  footer: {
    en: "Checked against the shop's books by Ayar",
    ar: 'طابقه عيار مع دفاتر المحل',
    ku: 'عەیار لەگەڵ دەفتەری دوکانەکە بەراوردی کردووە',
  },
} satisfies Record<string, Phrase>;
