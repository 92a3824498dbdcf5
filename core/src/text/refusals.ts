import type {Phrase} from './language';

/** Every refusal's message, by its code. */
export const REFUSALS = {
  // Access
  bad_credentials: {
    en: 'Account not found or disabled',
    ar: 'الحساب غير موجود أو معطّل',
    ku: 'هەژمارەکە نەدۆزرایەوە یان ناچالاک کراوە',
  },
  wrong_password: {
    en: 'The current password is wrong.',
    ar: 'كلمة المرور الحالية غير صحيحة.',
    ku: 'وشەی نهێنیی ئێستا هەڵەیە.',
  },
  session_expired: {
    en: 'Your session has ended. Sign in again.',
    ar: 'انتهت جلستك. سجّل الدخول من جديد.',
    ku: 'کاتی دانیشتنەکەت تەواو بوو. دووبارە بچۆ ژوورەوە.',
  },
  session_revoked: {
    en: 'You were signed out. Sign in again.',
    ar: 'تم تسجيل خروجك. سجّل الدخول من جديد.',
    ku: 'لە هەژمارەکەت کرایتە دەرەوە. دووبارە بچۆ ژوورەوە.',
  },
  forbidden: {en: 'Your role does not allow this.', ar: 'دورك لا يسمح بهذا.', ku: 'ڕۆڵەکەت ڕێگە بەمە نادات.'},
  too_many_attempts: {
    en: 'Too many wrong tries. Wait 15 minutes, then try again.',
    ar: 'محاولات خاطئة كثيرة. انتظر 15 دقيقة ثم حاول من جديد.',
    ku: 'هەوڵی هەڵە زۆر بوو. 15 خولەک چاوەڕێ بکە و دووبارە هەوڵ بدەرەوە.',
  },
  too_many_requests: {
    en: 'Too many requests. Wait a minute, then try again.',
    ar: 'طلبات كثيرة. انتظر دقيقة ثم حاول من جديد.',
    ku: 'داواکاری زۆرە. خولەکێک چاوەڕێ بکە و دووبارە هەوڵ بدەرەوە.',
  },

  // The request and the server
  not_json: {
    en: 'The request is not valid JSON.',
    ar: 'الطلب ليس بصيغة JSON صحيحة.',
    ku: 'داواکارییەکە JSONی دروست نییە.',
  },
  not_found: {en: 'Not found in this shop.', ar: 'غير موجود في هذا المحل.', ku: 'لەم دوکانەدا نەدۆزرایەوە.'},
  too_large: {
    en: 'The request is larger than 64 KB.',
    ar: 'حجم الطلب أكبر من 64 كيلوبايت.',
    ku: 'داواکارییەکە لە 64 کیلۆبایت گەورەترە.',
  },
  server_fault: {
    en: 'Something went wrong on the server. Try again.',
    ar: 'حدث خطأ في الخادم. حاول من جديد.',
    ku: 'هەڵەیەک لە سێرڤەر ڕووی دا. دووبارە هەوڵ بدەرەوە.',
  },
  database_away: {
    en: 'The books cannot be reached right now. Try again shortly.',
    ar: 'تعذّر الوصول إلى الدفاتر الآن. حاول بعد قليل.',
    ku: 'ئێستا دەست بە دەفتەرەکان ناگات. کەمێکی تر هەوڵ بدەرەوە.',
  },
  idempotency_mismatch: {
    en: 'An earlier try, with other details, was already saved. Check it before you save again.',
    ar: 'حُفظت محاولة سابقة بتفاصيل أخرى. راجعها قبل أن تحفظ من جديد.',
    ku: 'هەوڵێکی پێشوو بە زانیاریی جیاواز پاشەکەوت کراوە. پێش پاشەکەوتکردنەوە سەیری بکە.',
  },
  key_cancelled: {
    en: 'This save was cancelled, so nothing was recorded.',
    ar: 'أُلغي هذا الحفظ ولم يُسجَّل شيء.',
    ku: 'ئەم پاشەکەوتکردنە هەڵوەشێنرایەوە و هیچ تۆمار نەکرا.',
  },

  // Fields
  invalid_field: {en: '{{field}}: {{cause}}', ar: '{{field}}: {{cause}}', ku: '{{field}}: {{cause}}'},
  required: {en: 'This is required.', ar: 'هذا الحقل مطلوب.', ku: 'ئەم خانەیە پێویستە.'},
  malformed: {en: 'This is not in the expected form.', ar: 'الصيغة غير صحيحة.', ku: 'شێوازەکەی دروست نییە.'},
  not_one_of: {
    en: 'Use one of: {{choices}}.',
    ar: 'استخدم واحدًا من: {{choices}}.',
    ku: 'یەکێک لەمانە بەکار بهێنە: {{choices}}.',
  },
  too_long: {
    en: 'Use at most {{limit}} characters.',
    ar: 'أقصى عدد للأحرف هو {{limit}}.',
    ku: 'نابێت لە {{limit}} پیت زیاتر بێت.',
  },
  too_short: {
    en: 'Use at least {{limit}} characters.',
    ar: 'أقل عدد للأحرف هو {{limit}}.',
    ku: 'دەبێت لانیکەم {{limit}} پیت بێت.',
  },
  out_of_range: {
    en: 'This must be from {{min}} to {{max}}.',
    ar: 'يجب أن يكون من {{min}} إلى {{max}}.',
    ku: 'دەبێت لە {{min}} تا {{max}} بێت.',
  },
  bad_character: {
    en: 'This holds a character that cannot be stored.',
    ar: 'يحتوي على رمز لا يمكن حفظه.',
    ku: 'پیتێکی تێدایە کە پاشەکەوت ناکرێت.',
  },
  bad_email: {
    en: 'Enter an address like name@example.com.',
    ar: 'أدخل بريدًا مثل name@example.com.',
    ku: 'ئیمەیڵێک بنووسە وەک name@example.com.',
  },
  bad_date: {
    en: 'Use a real date, written like {{example}}.',
    ar: 'استخدم تاريخًا صحيحًا مثل {{example}}.',
    ku: 'بەروارێکی دروست بنووسە وەک {{example}}.',
  },
  bad_period: {
    en: 'The first date is after the last.',
    ar: 'تاريخ البداية بعد تاريخ النهاية.',
    ku: 'بەرواری سەرەتا لە دوای بەرواری کۆتاییە.',
  },

  // Numbers
  number_missing: {en: 'Enter a number.', ar: 'أدخل رقمًا.', ku: 'ژمارەیەک بنووسە.'},
  not_a_number: {
    en: 'This is not a number. Use digits, like 12.5.',
    ar: 'هذا ليس رقمًا. استخدم أرقامًا مثل 12.5.',
    ku: 'ئەمە ژمارە نییە. ژمارە بنووسە، وەک 12.5.',
  },
  not_a_decimal_string: {
    en: 'Send a plain decimal string above 0, like "12.5".',
    ar: 'أرسل رقمًا عشريًا أكبر من 0 على شكل نص، مثل "12.5".',
    ku: 'ژمارەیەکی دەیی لە 0 گەورەتر بە شێوەی دەق بنێرە، وەک "12.5".',
  },
  not_positive: {
    en: 'The number must be greater than 0.',
    ar: 'يجب أن يكون الرقم أكبر من 0.',
    ku: 'ژمارەکە دەبێت لە 0 گەورەتر بێت.',
  },
  too_many_decimals: {
    en: 'Use at most {{decimals}} decimals.',
    ar: 'أقصى عدد للمراتب العشرية هو {{decimals}}.',
    ku: 'دوای فاریزە نابێت لە {{decimals}} ژمارە زیاتر بێت.',
  },
  whole_number: {
    en: 'Dinars are whole numbers, with no decimals.',
    ar: 'الدينار عدد صحيح بلا كسور.',
    ku: 'دینار ژمارەی تەواوە و کەرتی نییە.',
  },
  ambiguous_number: {
    en: 'This could be {{small}} or {{large}}. Type the one you mean.',
    ar: 'قد يكون {{small}} أو {{large}}. اكتب الذي تقصده.',
    ku: 'دەکرێت {{small}} بێت یان {{large}}. ئەوەی مەبەستتە بنووسە.',
  },

  // Receipts
  insufficient_balance: {
    en: '{{asset}}: {{short}} short. {{name}} holds {{held}}.',
    ar: '{{asset}}: ينقص {{short}}. رصيد {{name}} هو {{held}}.',
    ku: '{{asset}}: {{short}} کەمە. باڵانسی {{name}}: {{held}}.',
  },
  over_limit: {
    en: '{{asset}}: one line can hold at most {{limit}}.',
    ar: '{{asset}}: الحد الأقصى للسطر الواحد {{limit}}.',
    ku: '{{asset}}: یەک دێڕ نابێت لە {{limit}} زیاتر بێت.',
  },
  rounds_to_zero: {
    en: 'Too small: the result rounds to {{amount}}.',
    ar: 'الكمية صغيرة جدًا: الناتج يُقرَّب إلى {{amount}}.',
    ku: 'زۆر کەمە: ئەنجامەکە دەبێتە {{amount}}.',
  },
  line_count: {
    en: 'A receipt holds 1 to 10 lines.',
    ar: 'يضم الوصل من سطر واحد إلى 10 سطور.',
    ku: 'پسوڵە لە 1 تا 10 دێڕ دەگرێت.',
  },
  unit_for_cash: {
    en: 'Only metals are weighed in mithqal.',
    ar: 'المثقال للمعادن فقط.',
    ku: 'مسقاڵ تەنها بۆ زێڕ و زیوە.',
  },
  same_asset: {
    en: 'Choose two different assets to convert.',
    ar: 'اختر صنفين مختلفين للتبديل.',
    ku: 'بۆ گۆڕینەوە دوو جۆری جیاواز هەڵبژێرە.',
  },
  target_missing: {
    en: 'Choose what to convert to.',
    ar: 'اختر الصنف المراد التبديل إليه.',
    ku: 'هەڵبژێرە بۆ چی بگۆڕدرێتەوە.',
  },
  target_without_convert: {
    en: 'Only a convert has a target asset.',
    ar: 'الصنف الهدف للتبديل فقط.',
    ku: 'تەنها گۆڕینەوە جۆری مەبەستی هەیە.',
  },
  same_client: {
    en: 'A transfer needs two different clients.',
    ar: 'الحوالة تحتاج إلى زبونين مختلفين.',
    ku: 'حەواڵە دوو کڕیاری جیاوازی دەوێت.',
  },
  recipient_missing: {
    en: 'Choose the client who receives the transfer.',
    ar: 'اختر الزبون الذي يستلم الحوالة.',
    ku: 'ئەو کڕیارە هەڵبژێرە کە حەواڵەکە وەردەگرێت.',
  },
  recipient_without_transfer: {
    en: 'Only a transfer has a second client.',
    ar: 'الزبون الثاني للحوالة فقط.',
    ku: 'تەنها حەواڵە کڕیاری دووەمی هەیە.',
  },
  client_archived: {
    en: '{{name}} is archived. Restore the client first.',
    ar: '{{name}} مؤرشف. استرجع الزبون أولًا.',
    ku: '{{name}} ئەرشیف کراوە. سەرەتا کڕیارەکە بگەڕێنەرەوە.',
  },
  client_has_receipts: {
    en: 'This client has receipts, and can only be archived.',
    ar: 'لهذا الزبون وصولات، ويمكن أرشفته فقط.',
    ku: 'ئەم کڕیارە پسوڵەی هەیە، تەنها ئەرشیف دەکرێت.',
  },

  // Prices
  prices_not_set: {en: "Set today's prices first", ar: 'حدّد أسعار اليوم أولًا', ku: 'سەرەتا نرخەکانی ئەمڕۆ دابنێ'},
  price_changed: {
    en: 'The prices have changed. Check the new result, then confirm again.',
    ar: 'تغيّرت الأسعار. راجع الناتج الجديد ثم أكّد من جديد.',
    ku: 'نرخەکان گۆڕاون. ئەنجامە نوێیەکە ببینە و دووبارە پشتڕاستی بکەرەوە.',
  },
  mithqal_changed: {
    en: 'The weight of a mithqal has changed. Check the new result, then confirm again.',
    ar: 'تغيّر وزن المثقال. راجع الناتج الجديد ثم أكّد من جديد.',
    ku: 'کێشی مسقاڵ گۆڕاوە. ئەنجامە نوێیەکە ببینە و دووبارە پشتڕاستی بکەرەوە.',
  },
  price_set_missing: {
    en: 'A convert must name the prices that it showed, in priceSetId.',
    ar: 'يجب أن يذكر التبديل الأسعار التي عرضها في priceSetId.',
    ku: 'گۆڕینەوە دەبێت ئەو نرخانەی پیشانی داون لە priceSetId دیاری بکات.',
  },
  one_price_form: {
    en: 'Give prices either in dollars per gram or in dinars per mithqal.',
    ar: 'أدخل الأسعار إما بالدولار للغرام أو بالدينار للمثقال.',
    ku: 'نرخەکان یان بە دۆلار بۆ گرام یان بە دینار بۆ مسقاڵ بنووسە.',
  },
  price_too_high: {
    en: '{{asset}}: a gram can be worth at most {{limit}}.',
    ar: '{{asset}}: أعلى سعر للغرام هو {{limit}}.',
    ku: '{{asset}}: نرخی گرامێک نابێت لە {{limit}} زیاتر بێت.',
  },
  feed_not_set: {
    en: 'Your provider has not set up a price feed. Type the prices by hand.',
    ar: 'لم يضبط المزوّد مصدرًا للأسعار. اكتب الأسعار يدويًا.',
    ku: 'دابینکەرەکەت سەرچاوەی نرخی دانەناوە. نرخەکان بە دەست بنووسە.',
  },
  feed_away: {
    en: 'The price feed gave no usable price. Type the prices by hand, or try again.',
    ar: 'لم يُعطِ مصدر الأسعار سعرًا صالحًا. اكتب الأسعار يدويًا أو حاول من جديد.',
    ku: 'سەرچاوەی نرخ هیچ نرخێکی دروستی نەدا. نرخەکان بە دەست بنووسە یان دووبارە هەوڵ بدەرەوە.',
  },

  // Corrections
  receipt_not_active: {
    en: 'This receipt is already corrected or void.',
    ar: 'هذا الوصل مُصحَّح أو مُبطَل من قبل.',
    ku: 'ئەم پسوڵەیە پێشتر ڕاست کراوەتەوە یان پووچەڵ کراوە.',
  },
  already_pending: {
    en: 'A request for this receipt is already waiting.',
    ar: 'يوجد طلب قيد الانتظار لهذا الوصل.',
    ku: 'داواکارییەک بۆ ئەم پسوڵەیە چاوەڕوانە.',
  },
  nothing_changed: {
    en: 'The proposal is the same as the receipt. Change a line first.',
    ar: 'المقترح مطابق للوصل. غيّر سطرًا أولًا.',
    ku: 'پێشنیارەکە وەک پسوڵەکەیە. سەرەتا دێڕێک بگۆڕە.',
  },
  lines_or_void: {
    en: 'Give the corrected lines or ask to void, but not both.',
    ar: 'أدخل السطور المصحَّحة أو اطلب الإبطال، لا كليهما.',
    ku: 'یان دێڕە ڕاستکراوەکان بنووسە یان داوای پووچەڵکردنەوە بکە، نەک هەردووکیان.',
  },
  self_approval: {
    en: 'Another owner or manager must decide your request.',
    ar: 'يجب أن يبتّ في طلبك صاحب محل أو مدير آخر.',
    ku: 'دەبێت خاوەن یان بەڕێوەبەرێکی تر بڕیار لەسەر داواکارییەکەت بدات.',
  },
  not_your_request: {
    en: 'Only its author can withdraw a request.',
    ar: 'لا يسحب الطلب إلا صاحبه.',
    ku: 'تەنها خاوەنی داواکاری دەتوانێت بیکشێنێتەوە.',
  },
  already_decided: {
    en: 'This request has already been decided.',
    ar: 'تم البتّ في هذا الطلب.',
    ku: 'پێشتر بڕیار لەسەر ئەم داواکارییە دراوە.',
  },
  reason_missing: {en: 'Give a reason for rejecting.', ar: 'اذكر سبب الرفض.', ku: 'هۆکاری ڕەتکردنەوە بنووسە.'},

  // Staff
  email_taken: {
    en: 'This email already has an account.',
    ar: 'لهذا البريد حساب من قبل.',
    ku: 'ئەم ئیمەیڵە پێشتر هەژماری هەیە.',
  },
  last_owner: {
    en: 'The shop must keep one active owner.',
    ar: 'يجب أن يبقى للمحل صاحب واحد فعّال.',
    ku: 'دوکانەکە دەبێت خاوەنێکی چالاکی هەبێت.',
  },
} satisfies Record<string, Phrase>;
