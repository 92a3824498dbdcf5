import type {Receipt} from '../api/records';
import type {ReceiptType} from '../ledger/lines';
import type {Role} from '../roles';
import type {Language, Phrase} from './language';

export const APP_NAME: Phrase = {en: 'Ayar', ar: 'عيار', ku: 'عەیار'};

export const ASSET_TERMS = {
  gold: {en: '{{karat}}k gold', ar: 'ذهب عيار {{karat}}', ku: 'زێڕی عەیار {{karat}}'},
  karat: {en: '{{karat}}k', ar: 'عيار {{karat}}', ku: 'عەیار {{karat}}'},
  SILVER: {en: 'Silver', ar: 'فضة', ku: 'زیو'},
  USD: {en: 'Dollars', ar: 'دولار', ku: 'دۆلار'},
  IQD: {en: 'Dinars', ar: 'دينار', ku: 'دینار'},
} satisfies Record<string, Phrase>;

export const UNIT_TERMS = {
  g: {en: 'g', ar: 'غرام', ku: 'گرام'},
  mithqal: {en: 'mithqal', ar: 'مثقال', ku: 'مسقاڵ'},
  IQD: {en: 'IQD', ar: 'د.ع', ku: 'دینار'},
  perGram: {en: 'per gram', ar: 'للغرام', ku: 'بۆ گرامێک'},
  iqdPerMithqal: {en: 'per mithqal', ar: 'للمثقال', ku: 'بۆ مسقاڵێک'},
} satisfies Record<string, Phrase>;

export const TYPE_TERMS: Record<ReceiptType, Phrase> = {
  bring: {en: 'Bring', ar: 'إيداع', ku: 'هێنان'},
  take: {en: 'Take', ar: 'سحب', ku: 'بردن'},
  convert: {en: 'Convert', ar: 'تبديل', ku: 'گۆڕینەوە'},
  transfer: {en: 'Transfer', ar: 'حوالة', ku: 'حەواڵە'},
};

export const STATUS_TERMS: Record<Receipt['status'], Phrase> = {
  active: {en: 'Active', ar: 'ساري', ku: 'کارا'},
  corrected: {en: 'Corrected', ar: 'مُصحَّح', ku: 'ڕاستکراوەتەوە'},
  void: {en: 'Void', ar: 'مُبطَل', ku: 'پووچەڵکراوە'},
};

export const ROLE_TERMS: Record<Role, Phrase> = {
  owner: {en: 'Owner', ar: 'صاحب المحل', ku: 'خاوەن'},
  manager: {en: 'Manager', ar: 'مدير', ku: 'بەڕێوەبەر'},
  accountant: {en: 'Accountant', ar: 'محاسب', ku: 'ژمێریار'},
  cashier: {en: 'Cashier', ar: 'كاشير', ku: 'کاشێر'},
};

/** What a form or a refusal calls a field of the API. */
export const FIELD_TERMS = {
  name: {en: 'Name', ar: 'الاسم', ku: 'ناو'},
  code: {en: 'Code', ar: 'الرمز', ku: 'کۆد'},
  phone: {en: 'Phone', ar: 'رقم الهاتف', ku: 'ژمارەی تەلەفوون'},
  address: {en: 'Address', ar: 'العنوان', ku: 'ناونیشان'},
  note: {en: 'Note', ar: 'ملاحظة', ku: 'تێبینی'},
  reason: {en: 'Reason', ar: 'السبب', ku: 'هۆکار'},
  email: {en: 'Email', ar: 'البريد الإلكتروني', ku: 'ئیمەیڵ'},
  password: {en: 'Password', ar: 'كلمة المرور', ku: 'وشەی نهێنی'},
  currentPassword: {en: 'Current password', ar: 'كلمة المرور الحالية', ku: 'وشەی نهێنیی ئێستا'},
  role: {en: 'Role', ar: 'الدور', ku: 'ڕۆڵ'},
  language: {en: 'Language', ar: 'اللغة', ku: 'زمان'},
  quantity: {en: 'Quantity', ar: 'الكمية', ku: 'بڕ'},
  lines: {en: 'Lines', ar: 'السطور', ku: 'دێڕەکان'},
  date: {en: 'Date', ar: 'التاريخ', ku: 'بەروار'},
  usdToIqd: {en: 'Dollar rate', ar: 'سعر الدولار', ku: 'نرخی دۆلار'},
  mithqalGrams: {en: 'Grams per mithqal', ar: 'غرامات المثقال', ku: 'گرام لە مسقاڵێکدا'},
  defaultPaper: {en: 'Default paper', ar: 'الورق الافتراضي', ku: 'کاغەزی بنەڕەت'},
} satisfies Record<string, Phrase>;

export const fieldTerm = (field: string, language: Language): string =>
  (FIELD_TERMS as Record<string, Phrase | undefined>)[field]?.[language] ?? field;

const listOf = (names: string) => names.split(', ');

/** Iraq's month names, after Unicode CLDR. */
export const MONTH_NAMES: Record<Language, string[]> = {
  en: listOf('January, February, March, April, May, June, July, August, September, October, November, December'),
  ar: listOf('كانون الثاني, شباط, آذار, نيسان, أيار, حزيران, تموز, آب, أيلول, تشرين الأول, تشرين الثاني, كانون الأول'),
  ku: listOf(
    'کانوونی دووەم, شوبات, ئازار, نیسان, ئایار, حوزەیران, تەمووز, ئاب, ئەیلوول, تشرینی یەکەم, تشرینی دووەم, کانوونی یەکەم',
  ),
};

/** Sunday first, as `Date` counts. */
export const WEEKDAY_NAMES: Record<Language, string[]> = {
  en: listOf('Sunday, Monday, Tuesday, Wednesday, Thursday, Friday, Saturday'),
  ar: listOf('الأحد, الاثنين, الثلاثاء, الأربعاء, الخميس, الجمعة, السبت'),
  ku: listOf('یەکشەممە, دووشەممە, سێشەممە, چوارشەممە, پێنجشەممە, هەینی, شەممە'),
};
