import {defineWords} from '@/i18n/words';

export const useWords = defineWords('alerts', {
  title: {en: 'Notifications', ar: 'الإشعارات', ku: 'ئاگانامەکان'},
  requested: {en: 'A correction is waiting', ar: 'تصحيح بانتظار الموافقة', ku: 'ڕاستکردنەوەیەک چاوەڕوانە'},
  requestedBody: {
    en: '{{name}} asks to correct receipt {{number}}.',
    ar: 'يطلب {{name}} تصحيح الوصل {{number}}.',
    ku: 'داوای ڕاستکردنەوەی پسوڵەی {{number}} لەلایەن {{name}}.',
  },
  approved: {en: 'Your request was approved', ar: 'تمت الموافقة على طلبك', ku: 'داواکارییەکەت پەسەند کرا'},
  approvedBody: {
    en: '{{name}} approved the correction of receipt {{number}}.',
    ar: 'وافق {{name}} على تصحيح الوصل {{number}}.',
    ku: 'ڕاستکردنەوەی پسوڵەی {{number}} لەلایەن {{name}} پەسەند کرا.',
  },
  rejected: {en: 'Your request was rejected', ar: 'رُفض طلبك', ku: 'داواکارییەکەت ڕەت کرایەوە'},
  rejectedBody: {
    en: '{{name}} rejected the correction of receipt {{number}}.',
    ar: 'رفض {{name}} تصحيح الوصل {{number}}.',
    ku: 'ڕاستکردنەوەی پسوڵەی {{number}} لەلایەن {{name}} ڕەت کرایەوە.',
  },
  channel: {en: 'Requests and decisions', ar: 'الطلبات والقرارات', ku: 'داواکاری و بڕیارەکان'},
  watching: {en: 'Listening for requests', ar: 'بانتظار الطلبات', ku: 'چاوەڕێی داواکارییەکانە'},
  watchingBody: {
    en: 'You can switch this off under More, Notifications.',
    ar: 'يمكنك إيقاف هذا من «المزيد» ثم «الإشعارات».',
    ku: 'دەتوانیت لە «زیاتر» و پاشان «ئاگانامەکان» بیکوژێنیتەوە.',
  },
  sound: {en: 'Sound', ar: 'الصوت', ku: 'دەنگ'},
  vibration: {en: 'Vibration', ar: 'الاهتزاز', ku: 'لەرزین'},
  stayConnected: {en: 'Stay connected', ar: 'البقاء متصلًا', ku: 'مانەوە لەسەر هێڵ'},
  stayConnectedHint: {
    en: 'Alerts you while Ayar is in the background. It uses a little battery.',
    ar: 'ينبّهك وعيار في الخلفية. يستهلك قليلًا من البطارية.',
    ku: 'کاتێک عەیار لە پاشبنەمادایە ئاگادارت دەکاتەوە. کەمێک پاتری بەکار دەهێنێت.',
  },
  onlyWhileOpen: {
    en: "On an iPhone, Ayar cannot alert you while it is closed, because it does not use Apple's push service. It catches up as soon as you open it.",
    ar: 'على الآيفون لا يستطيع عيار تنبيهك وهو مغلق، لأنه لا يستخدم خدمة إشعارات Apple. يصلك ما فاتك فور فتحه.',
    ku: 'لەسەر ئایفۆن، عەیار کاتێک داخراوە ناتوانێت ئاگادارت بکاتەوە، چونکە خزمەتگوزاریی Apple بەکار ناهێنێت. هەر کە کردتەوە ئەوەی لەدەستت چووە پێت دەگات.',
  },
  allowed: {
    en: 'Notifications are allowed on this phone.',
    ar: 'الإشعارات مسموحة على هذا الهاتف.',
    ku: 'ئاگانامەکان لەسەر ئەم مۆبایلە ڕێگەپێدراون.',
  },
  notAllowed: {
    en: 'Notifications are off for Ayar. The badge on More still updates while the app is open.',
    ar: 'الإشعارات متوقفة لعيار. تبقى الشارة على «المزيد» تتحدّث والتطبيق مفتوح.',
    ku: 'ئاگانامەکان بۆ عەیار کوژاونەتەوە. ژمارەی سەر «زیاتر» هەر نوێ دەبێتەوە تا بەرنامەکە کراوە بێت.',
  },
  allow: {en: 'Allow notifications', ar: 'السماح بالإشعارات', ku: 'ڕێگەدان بە ئاگانامەکان'},
  test: {en: 'Send a test alert', ar: 'إرسال تنبيه تجريبي', ku: 'ناردنی ئاگانامەی تاقیکاری'},
  testTitle: {en: 'Test alert', ar: 'تنبيه تجريبي', ku: 'ئاگانامەی تاقیکاری'},
  testBody: {
    en: 'Requests and decisions will reach you like this.',
    ar: 'هكذا ستصلك الطلبات والقرارات.',
    ku: 'داواکاری و بڕیارەکان بەم شێوەیە پێت دەگەن.',
  },
});
