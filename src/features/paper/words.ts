import {defineWords} from '@/i18n/words';

export const useWords = defineWords('paper', {
  print: {en: 'Print', ar: 'طباعة', ku: 'چاپکردن'},
  sharePdf: {en: 'Share PDF', ar: 'مشاركة PDF', ku: 'هاوبەشکردنی PDF'},
  scanToCheck: {
    en: 'Scan to check that this receipt is genuine',
    ar: 'امسح الرمز للتأكد من أن الوصل أصلي',
    ku: 'سکانی بکە بۆ دڵنیابوون لە ڕەسەنیی پسوڵەکە',
  },
  replaces: {en: 'Replaces receipt {{number}}', ar: 'بديل عن الوصل {{number}}', ku: 'لە جێی پسوڵەی {{number}}'},
  replacedBy: {
    en: 'Replaced by receipt {{number}}',
    ar: 'حلّ محلّه الوصل {{number}}',
    ku: 'پسوڵەی {{number}} جێی گرتووەتەوە',
  },
  balanceAfter: {en: 'Balance after this receipt', ar: 'الرصيد بعد هذا الوصل', ku: 'باڵانس دوای ئەم پسوڵەیە'},
  clientSignature: {en: "Client's signature", ar: 'توقيع الزبون', ku: 'واژۆی کڕیار'},
  staffSignature: {en: 'Staff signature', ar: 'توقيع الموظف', ku: 'واژۆی کارمەند'},
  cardQr: {en: "The card's QR code", ar: 'رمز QR للبطاقة', ku: 'کۆدی QRی کارتەکە'},
  showAtCounter: {
    en: 'Show this card at the counter',
    ar: 'أبرز هذه البطاقة في المحل',
    ku: 'ئەم کارتە لە دوکان پیشان بدە',
  },
  defaults: {en: 'Print defaults', ar: 'إعدادات الطباعة', ku: 'ڕێکخستنی چاپ'},
  shopsPaper: {en: "The shop's ({{paper}})", ar: 'ورق المحل ({{paper}})', ku: 'هی دوکان ({{paper}})'},
  paperLanguage: {en: 'Language on paper', ar: 'لغة الورقة', ku: 'زمانی سەر کاغەز'},
  screensLanguage: {en: "The screen's", ar: 'لغة الشاشة', ku: 'زمانی شاشە'},
  printBalance: {en: 'Print the balance after', ar: 'طباعة الرصيد بعد الوصل', ku: 'چاپکردنی باڵانسی دوای پسوڵە'},
  printBalanceHint: {
    en: "Never on a transfer, where it would show one client's holdings to another.",
    ar: 'لا يُطبع على الحوالة أبدًا، كي لا يرى زبون رصيد غيره.',
    ku: 'هەرگیز لەسەر حەواڵە چاپ ناکرێت، تا کڕیارێک باڵانسی کڕیارێکی تر نەبینێت.',
  },
  onThisPhone: {en: 'These apply on this phone', ar: 'تسري على هذا الهاتف', ku: 'تەنها بۆ ئەم مۆبایلەیە'},
});
