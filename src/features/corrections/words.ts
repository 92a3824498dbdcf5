import {REFUSALS} from '@ayar/core/text/refusals';

import {defineWords} from '@/i18n/words';

export const useWords = defineWords('corrections', {
  approvals: {en: 'Approvals', ar: 'الموافقات', ku: 'پەسەندکردنەکان'},
  myRequests: {en: 'My requests', ar: 'طلباتي', ku: 'داواکارییەکانم'},
  request: {en: 'Correction request', ar: 'طلب تصحيح', ku: 'داواکاریی ڕاستکردنەوە'},
  waitingCount: {
    en: {one: '1 waiting', other: '{{count}} waiting'},
    ar: {
      zero: 'لا طلبات بالانتظار',
      one: 'طلب واحد بالانتظار',
      two: 'طلبان بالانتظار',
      few: '{{count}} طلبات بالانتظار',
      many: '{{count}} طلبًا بالانتظار',
      other: '{{count}} طلب بالانتظار',
    },
    ku: '{{count}} داواکاری چاوەڕوانە',
  },
  pending: {en: 'Waiting', ar: 'قيد الانتظار', ku: 'چاوەڕوان'},
  decided: {en: 'Decided', ar: 'المحسومة', ku: 'بڕیاردراو'},
  approved: {en: 'Approved', ar: 'مقبول', ku: 'پەسەندکراو'},
  rejected: {en: 'Rejected', ar: 'مرفوض', ku: 'ڕەتکراوە'},
  withdrawn: {en: 'Withdrawn', ar: 'مسحوب', ku: 'کشێنراوەتەوە'},
  nonePending: {en: 'Nothing is waiting', ar: 'لا شيء بالانتظار', ku: 'هیچ شتێک چاوەڕوان نییە'},
  noneDecided: {en: 'Nothing has been decided yet', ar: 'لم يُحسم أي طلب بعد', ku: 'هێشتا هیچ بڕیارێک نەدراوە'},
  noneHint: {
    en: 'To mend a mistake, open its receipt and choose Request correction.',
    ar: 'لتصحيح خطأ، افتح وصله واختر «طلب تصحيح».',
    ku: 'بۆ چاککردنی هەڵەیەک، پسوڵەکەی بکەرەوە و «داوای ڕاستکردنەوە» هەڵبژێرە.',
  },
  askedBy: {en: 'asked by {{name}}, {{time}}', ar: 'طلبه {{name}}، {{time}}', ku: '{{name}} داوای کردووە، {{time}}'},
  askedByYou: {en: 'asked by you, {{time}}', ar: 'طلبته أنت، {{time}}', ku: 'خۆت داوات کردووە، {{time}}'},
  quoted: {en: '“{{text}}”', ar: '«{{text}}»', ku: '«{{text}}»'},
  original: {en: 'Original', ar: 'الأصل', ku: 'ئەسڵی'},
  proposed: {en: 'Proposed', ar: 'المقترح', ku: 'پێشنیارکراو'},
  noReplacement: {
    en: 'Void: no new receipt is written.',
    ar: 'إبطال: لا يصدر وصل جديد.',
    ku: 'پووچەڵکردنەوە: پسوڵەی نوێ نانووسرێت.',
  },
  ifApproved: {
    en: '{{asset}} balance if approved',
    ar: 'رصيد {{asset}} بعد الموافقة',
    ku: 'باڵانسی {{asset}} ئەگەر پەسەند بکرێت',
  },
  pricedOn: {
    en: 'At the prices set on {{time}}',
    ar: 'بالأسعار المحدَّدة في {{time}}',
    ku: 'بەو نرخانەی لە {{time}} دانراون',
  },
  worthToClient: {en: 'Worth to the client', ar: 'قيمة التغيير للزبون', ku: 'بەهای گۆڕانەکە بۆ کڕیار'},
  approve: {en: 'Approve', ar: 'موافقة', ku: 'پەسەندکردن'},
  reject: {en: 'Reject', ar: 'رفض', ku: 'ڕەتکردنەوە'},
  withdraw: {en: 'Withdraw', ar: 'سحب الطلب', ku: 'کشاندنەوە'},
  rejectTitle: {en: 'Why is it rejected?', ar: 'ما سبب الرفض؟', ku: 'بۆچی ڕەت دەکرێتەوە؟'},
  notYourOwn: REFUSALS.self_approval,
  kind: {en: 'What is needed', ar: 'المطلوب', ku: 'چی پێویستە'},
  correct: {en: 'Correct the lines', ar: 'تصحيح السطور', ku: 'ڕاستکردنەوە'},
  void: {en: 'Void', ar: 'إبطال', ku: 'پووچەڵکردنەوە'},
  voidHint: {
    en: 'Approval reverses the whole receipt and writes no new one. For a wrong client or type, void it and issue a new receipt.',
    ar: 'الموافقة تعكس الوصل كله ولا يصدر وصل جديد. إن كان الزبون أو النوع خطأ، أبطله وأصدر وصلًا جديدًا.',
    ku: 'پەسەندکردن هەموو پسوڵەکە هەڵدەوەشێنێتەوە و پسوڵەی نوێ نانووسرێت. ئەگەر کڕیار یان جۆرەکە هەڵەیە، پووچەڵی بکەرەوە و پسوڵەیەکی نوێ دەربکە.',
  },
  send: {en: 'Send for approval', ar: 'إرسال للموافقة', ku: 'ناردن بۆ پەسەندکردن'},
  sent: {en: 'Sent for approval', ar: 'أُرسل للموافقة', ku: 'بۆ پەسەندکردن نێردرا'},
  nobodyElse: {
    en: 'Nobody else in this shop can approve this request, and you cannot approve your own. Add a manager under Staff.',
    ar: 'لا يوجد في المحل غيرك من يوافق على هذا الطلب، ولا يمكنك الموافقة على طلبك. أضف مديرًا من «الموظفون».',
    ku: 'کەسی تر لەم دوکانە ناتوانێت ئەم داواکارییە پەسەند بکات و خۆشت ناتوانیت. لە «کارمەندان» بەڕێوەبەرێک زیاد بکە.',
  },
  dispute: {
    en: 'A correction to receipt {{number}} is waiting: {{shifts}}',
    ar: 'تصحيح للوصل {{number}} قيد الانتظار: {{shifts}}',
    ku: 'ڕاستکردنەوەی پسوڵەی {{number}} چاوەڕوانە: {{shifts}}',
  },
});
