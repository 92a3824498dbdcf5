import {defineWords} from '@/i18n/words';

export const useWords = defineWords('staff', {
  title: {en: 'Staff', ar: 'الموظفون', ku: 'کارمەندان'},
  addStaff: {en: 'Add a staff member', ar: 'إضافة موظف', ku: 'زیادکردنی کارمەند'},
  you: {en: 'You', ar: 'أنت', ku: 'خۆت'},
  disabled: {en: 'Disabled', ar: 'معطّل', ku: 'ناچالاک'},
  owner: {
    en: 'Everything, including staff, settings and the full export.',
    ar: 'كل شيء، ومنه الموظفون والإعدادات والتصدير الكامل.',
    ku: 'هەموو شتێک، لەوانە کارمەندان و ڕێکخستن و هەناردەی تەواو.',
  },
  manager: {
    en: 'Receipts, prices, reports, and approving corrections.',
    ar: 'الوصولات والأسعار والتقارير والموافقة على التصحيحات.',
    ku: 'پسوڵە، نرخ، ڕاپۆرت و پەسەندکردنی ڕاستکردنەوەکان.',
  },
  accountant: {
    en: 'Reads balances and reports, and exports to Excel.',
    ar: 'يقرأ الأرصدة والتقارير ويصدّر إلى Excel.',
    ku: 'باڵانس و ڕاپۆرت دەخوێنێتەوە و بۆ Excel هەناردە دەکات.',
  },
  cashier: {
    en: 'Adds clients and issues receipts. No vault or reports.',
    ar: 'يضيف الزبائن ويصدر الوصولات. بلا قاصة أو تقارير.',
    ku: 'کڕیار زیاد دەکات و پسوڵە دەردەکات. قاسە و ڕاپۆرت نابینێت.',
  },
  newPassword: {en: 'New password', ar: 'كلمة المرور الجديدة', ku: 'وشەی نهێنیی نوێ'},
  passwordHint: {en: 'At least 8 characters.', ar: '8 أحرف على الأقل.', ku: 'لانیکەم 8 پیت.'},
  access: {en: 'Access', ar: 'الدخول', ku: 'دەستڕاگەیشتن'},
  resetPassword: {en: 'Reset password', ar: 'إعادة تعيين كلمة المرور', ku: 'دانانەوەی وشەی نهێنی'},
  resetPasswordHint: {
    en: 'They will be signed out, and will need the new password.',
    ar: 'سيُسجَّل خروجه وسيحتاج إلى كلمة المرور الجديدة.',
    ku: 'دەکرێتە دەرەوە و پێویستی بە وشە نهێنییە نوێیەکە دەبێت.',
  },
  signOutEverywhere: {en: 'Sign out everywhere', ar: 'تسجيل الخروج من كل الأجهزة', ku: 'دەرکردن لە هەموو مۆبایلەکان'},
  signOutEverywhereHint: {
    en: 'For a lost phone. Every other session ends, and a phone that is still signed in erases its copy when it next connects.',
    ar: 'عند فقدان هاتف. تنتهي كل الجلسات الأخرى، والهاتف الذي ما زال مسجّلًا يحذف نسخته عند اتصاله التالي.',
    ku: 'بۆ مۆبایلی ونبوو. هەموو دانیشتنەکانی تر کۆتاییان دێت، و ئەو مۆبایلەی هێشتا لە ژوورەوەیە لە یەکەم پەیوەندیدا کۆپییەکەی دەسڕێتەوە.',
  },
  disable: {en: 'Disable', ar: 'تعطيل', ku: 'ناچالاککردن'},
  disableHint: {
    en: 'They are signed out at once and cannot sign in. Their receipts stay.',
    ar: 'يُسجَّل خروجه فورًا ولا يستطيع الدخول. تبقى وصولاته.',
    ku: 'یەکسەر دەکرێتە دەرەوە و ناتوانێت بچێتە ژوورەوە. پسوڵەکانی دەمێننەوە.',
  },
  enable: {en: 'Enable', ar: 'تفعيل', ku: 'چالاککردن'},
  enableHint: {
    en: 'They can sign in again with their password.',
    ar: 'يستطيع الدخول من جديد بكلمة مروره.',
    ku: 'دەتوانێت دووبارە بە وشەی نهێنییەکەی بچێتە ژوورەوە.',
  },
});
