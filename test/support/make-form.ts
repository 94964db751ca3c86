import { rgb } from 'pdf-lib';
import { makePdf } from './make-pdf';

const box = (y, width = 200, height = 24, x = 60) => ({
  x,
  y,
  width,
  height,
  backgroundColor: rgb(1, 1, 1),
  borderWidth: 0,
});

/** One A4 page with a field of each kind. `change(doc, form)` may alter it. */
export function makeForm(change) {
  return makePdf({
    marker: 'Form',
    async change(doc) {
      const [form, page] = [doc.getForm(), doc.getPage(0)];
      form.createTextField('person.Name').addToPage(page, box(680));

      const address = form.createTextField('Address');
      address.enableMultiline();
      address.addToPage(page, box(600, 200, 60));
      address.setFontSize(12);

      const code = form.createTextField('Code');
      code.setMaxLength(5);
      code.enableCombing();
      code.addToPage(page, box(560));

      const reference = form.createTextField('Reference');
      reference.setText('REF-204');
      reference.enableReadOnly();
      reference.addToPage(page, box(520));

      form.createCheckBox('Agree').addToPage(page, box(480, 24));
      const plan = form.createRadioGroup('Plan');
      plan.addOptionToPage('Monthly', page, box(440, 24));
      plan.addOptionToPage('Yearly', page, box(440, 24, 24, 160));

      const city = form.createDropdown('City');
      city.setOptions(['Ankara', 'Berlin']);
      city.addToPage(page, box(400));

      const days = form.createOptionList('Days');
      days.setOptions(['Monday', 'Tuesday', 'Friday']);
      days.enableMultiselect();
      days.addToPage(page, box(320, 200, 60));

      form.updateFieldAppearances();
      await change?.(doc, form);
      // Or saving would draw again what `change` took away.
      form.updateFieldAppearances = () => {};
    },
  });
}
