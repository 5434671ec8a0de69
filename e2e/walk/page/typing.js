const TEXT_FOR_KEYPAD = {
  email: 'walker@harbor.example',
  tel: '+14155550123',
  decimal: '12',
  numeric: '12',
};

/** The name in a hint such as: Type “Harbor Foods” to confirm. */
function quotedBeside(field) {
  let around = field.parentElement;
  while (around && !around.textContent.includes(field.ariaLabel)) {
    around = around.parentElement.closest('#phone *');
  }
  return around?.textContent.match(/[“«](.+?)[”»]/)?.[1];
}

function textFor(field) {
  if (field.autocomplete === 'one-time-code') {
    return '000000';
  }
  return TEXT_FOR_KEYPAD[field.inputMode] ?? quotedBeside(field) ?? 'Fire';
}

/** Types something that the field is likely to accept. */
export function typeInto(field) {
  // React ignores a value that is set through the element's own property.
  Reflect.set(Object.getPrototypeOf(field), 'value', textFor(field), field);
  field.dispatchEvent(new Event('input', {bubbles: true}));
}
