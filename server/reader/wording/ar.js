// Arabic. Its script is read only from a PDF's own text.
export default {
  // One month to a line, in Latin letters too.
  hijriMonths: `muharram|محرم
    safar|صفر
    rabi ((a|u)l)? (awwal|i)|ربيع (ال)?أول
    rabi ((a|u)l)? (thani|akhir|ii)|ربيع (ال)?(ثاني|آخر)
    jumada ((a|u)l)? (awwal|ula|i)|جمادى (ال)?أولى?
    jumada ((a|u)l)? (thani(yah)?|akhirah?|ii)|جمادى (ال)?(ثانية|آخرة?)
    rajab|رجب
    sha a?ban|شعبان
    ramadh?an|رمضان
    shawwal|شوال
    dhu a?l q(a|i) dah?|ذ(و|ي) القعدة
    dhu a?l hijjah?|ذ(و|ي) الحجة`,
  expiryLabel: `(تاريخ)? (الا?نتهاء|الإنتهاء|انتهاء)|(صالحة?|سارية?) (حتى|لغاية)`,
  issueLabel: `تاريخ (الإ?صدار|إصدار)`,
  recordLabel: `تاريخ التسجيل`,
  dateLabel: `التاريخ`,
  birthLabel: `تاريخ الميلاد`,
  otherDateLabel: `تاريخ (الطباعة|الدفع)`,
  otherSubject: `(ال)?فترة`,
  billNoun: `فاتورة`,
  contractNoun: `عقد`,
  licenceNoun: `(ال)?رخصة`,
  permitNoun: `(ال)?تصريح`,
  membershipNoun: `(ال)?عضوية`,
  certificateNoun: `(ال)?شهادة`,
  registrationNoun: `(ال)?تسجيل`,
  notATitle: `رقم|تاريخ`,
  numberOf: `رقم @`,
  totalLabel: `الإجمالي|المجموع`,
  chargeLabel: `الرسوم`,
  authority: `دائرة|وزارة|هيئة|الهيئة|غرفة|بلدية`,
};
