import {REFUSALS} from '@ayar/core/text/refusals';

import {defineWords} from '@/i18n/words';

export const useWords = defineWords('auth', {
  tagline: {en: "The gold shop's account book", ar: 'دفتر حسابات محل الذهب', ku: 'دەفتەری حسابی دوکانی زێڕ'},
  signIn: {en: 'Sign in', ar: 'تسجيل الدخول', ku: 'چوونەژوورەوە'},
  issued: {
    en: "Your shop's owner or provider issues your account.",
    ar: 'صاحب المحل أو المزوّد هو من يصدر حسابك.',
    ku: 'خاوەنی دوکان یان دابینکەر هەژمارت بۆ دروست دەکات.',
  },
  checkBoth: {
    en: 'Check both the email and the password.',
    ar: 'تحقّق من البريد الإلكتروني وكلمة المرور معًا.',
    ku: 'هەم ئیمەیڵ و هەم وشەی نهێنی بپشکنە.',
  },
  copyHere: {
    en: 'The server is away. Your password opens the copy on this phone, for reading only.',
    ar: 'الخادم غير متاح. كلمة مرورك تفتح النسخة المحفوظة على هذا الهاتف للقراءة فقط.',
    ku: 'سێرڤەر بەردەست نییە. وشەی نهێنییەکەت کۆپیی سەر ئەم مۆبایلە دەکاتەوە، تەنها بۆ خوێندنەوە.',
  },
  wrongOffline: {
    en: 'Wrong password. Tries left before the copy on this phone is erased: {{tries}}.',
    ar: 'كلمة المرور خاطئة. المحاولات المتبقية قبل حذف النسخة من هذا الهاتف: {{tries}}.',
    ku: 'وشەی نهێنی هەڵەیە. هەوڵی ماوە پێش سڕینەوەی کۆپیی سەر ئەم مۆبایلە: {{tries}}.',
  },
  copyErased: {
    en: 'Five wrong tries: the copy on this phone was erased. Sign in when the server is back.',
    ar: 'خمس محاولات خاطئة: حُذفت النسخة من هذا الهاتف. سجّل الدخول عند عودة الخادم.',
    ku: 'پێنج هەوڵی هەڵە: کۆپیی سەر ئەم مۆبایلە سڕایەوە. کە سێرڤەر گەڕایەوە بچۆ ژوورەوە.',
  },
  expired: {
    en: 'Your session has ended. Sign in to carry on where you were.',
    ar: 'انتهت جلستك. سجّل الدخول لتتابع عملك.',
    ku: 'کاتی دانیشتنەکەت تەواو بوو. بچۆ ژوورەوە بۆ بەردەوامبوون.',
  },
  revoked: REFUSALS.session_revoked,
  serverBack: {
    en: 'The server is back. Sign in to carry on.',
    ar: 'عاد الخادم. سجّل الدخول للمتابعة.',
    ku: 'سێرڤەر گەڕایەوە. بچۆ ژوورەوە بۆ بەردەوامبوون.',
  },
  copyExpired: {
    en: 'The copy on this phone grew too old, and was erased. Sign in to load the books again.',
    ar: 'انتهت مدة النسخة المحفوظة على هذا الهاتف فحُذفت. سجّل الدخول لتحميل الدفاتر من جديد.',
    ku: 'کۆپیی سەر ئەم مۆبایلە کۆن بوو و سڕایەوە. بچۆ ژوورەوە بۆ بارکردنەوەی دەفتەرەکان.',
  },
});
