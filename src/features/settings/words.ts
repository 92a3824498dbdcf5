import {defineWords} from '@/i18n/words';

export const useWords = defineWords('settings', {
  thisPhone: {en: 'This phone', ar: 'هذا الهاتف', ku: 'ئەم مۆبایلە'},
  theShop: {en: 'The shop', ar: 'المحل', ku: 'دوکان'},
  account: {en: 'Your account', ar: 'حسابك', ku: 'هەژمارەکەت'},
  changePassword: {en: 'Change password', ar: 'تغيير كلمة المرور', ku: 'گۆڕینی وشەی نهێنی'},
  passwordChanged: {en: 'Password changed', ar: 'تم تغيير كلمة المرور', ku: 'وشەی نهێنی گۆڕدرا'},
  othersSignedOut: {
    en: 'Your other phones will be signed out.',
    ar: 'سيُسجَّل خروجك من هواتفك الأخرى.',
    ku: 'لە مۆبایلەکانی ترت دەکرێیتە دەرەوە.',
  },
  signOut: {en: 'Sign out', ar: 'تسجيل الخروج', ku: 'چوونەدەرەوە'},
  signOutHint: {
    en: 'The offline copy and the exported files on this phone will be erased.',
    ar: 'ستُحذف النسخة المحفوظة والملفات المصدَّرة من هذا الهاتف.',
    ku: 'کۆپیی بێ ئینتەرنێت و فایلە هەناردەکراوەکان لەسەر ئەم مۆبایلە دەسڕدرێنەوە.',
  },
  shopSettings: {en: 'Shop settings', ar: 'إعدادات المحل', ku: 'ڕێکخستنەکانی دوکان'},
  printedHint: {
    en: 'These print on every new receipt',
    ar: 'تُطبع على كل وصل جديد',
    ku: 'لەسەر هەموو پسوڵەیەکی نوێ چاپ دەکرێن',
  },
  mithqalExample: {
    en: '{{mithqal}} will weigh {{grams}}. Balances are kept in grams, so none of them changes, and no old receipt does.',
    ar: 'سيزن {{mithqal}} {{grams}}. الأرصدة محفوظة بالغرام، فلا يتغيّر أي رصيد ولا أي وصل قديم.',
    ku: '{{mithqal}} دەکاتە {{grams}}. باڵانسەکان بە گرام هەڵدەگیرێن، بۆیە هیچ باڵانس و پسوڵەیەکی کۆن ناگۆڕێت.',
  },
  activity: {en: 'Activity log', ar: 'سجل النشاط', ku: 'تۆماری چالاکی'},
  provider: {en: 'the provider', ar: 'المزوّد', ku: 'دابینکەر'},
  clientCreated: {en: 'Client added', ar: 'أُضيف زبون', ku: 'کڕیار زیاد کرا'},
  clientChanged: {en: 'Client changed', ar: 'عُدّل زبون', ku: 'کڕیار دەستکاری کرا'},
  clientDeleted: {en: 'Client deleted', ar: 'حُذف زبون', ku: 'کڕیار سڕایەوە'},
  staffCreated: {en: 'Staff member added', ar: 'أُضيف موظف', ku: 'کارمەند زیاد کرا'},
  staffChanged: {en: 'Staff member changed', ar: 'عُدّل موظف', ku: 'کارمەند دەستکاری کرا'},
  staffSignedOut: {en: 'Signed out everywhere', ar: 'سُجّل خروجه من كل الأجهزة', ku: 'لە هەموو مۆبایلەکان کرایە دەرەوە'},
  shopChanged: {en: 'Shop settings changed', ar: 'عُدّلت إعدادات المحل', ku: 'ڕێکخستنەکانی دوکان گۆڕدران'},
  shopExported: {en: 'Full export downloaded', ar: 'نُزّل تصدير كامل', ku: 'هەناردەی تەواو داگیرا'},
  active: {en: 'Enabled', ar: 'مفعّل', ku: 'چالاک'},
  yes: {en: 'Yes', ar: 'نعم', ku: 'بەڵێ'},
  no: {en: 'No', ar: 'لا', ku: 'نەخێر'},
});
