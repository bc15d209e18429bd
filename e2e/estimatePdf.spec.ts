import { expect, test } from '@playwright/test';

import seedMaterials from '../server/seed/materials.json';
import { calculateEstimate, createLineSnapshot } from '../src/domain/estimate';
import { i18n, LANGUAGES } from '../src/i18n';
import { buildEstimateHtml } from '../src/utils/estimateDocument';

const LONG_NAME = 'Hand-finished <b>lime</b> & "surkhi" plaster with marble dust, three coats, burnished';

const EXAMPLES = {
  'one line': {
    name: 'Guest bedroom',
    ...calculateEstimate('bedroom', { lengthM: 4, widthM: 3, heightM: 3 }, [
      createLineSnapshot(seedMaterials[4], 'floor'),
    ]),
  },
  'ten long lines': {
    name: LONG_NAME.slice(0, 60),
    ...calculateEstimate(
      'living',
      { lengthM: 30, widthM: 29.5, heightM: 6 },
      seedMaterials
        .filter((_, index) => index % 4 === 0)
        .slice(0, 10)
        .map((material) =>
          createLineSnapshot({ ...material, name: LONG_NAME.slice(0, 80) }, material.surfaces[0]),
        ),
    ),
  },
};

for (const language of LANGUAGES) {
  for (const [label, estimate] of Object.entries(EXAMPLES)) {
    test(`the PDF with ${label} fits one A4 page in ${language}`, async ({ page }, testInfo) => {
      await i18n.changeLanguage(language);
      await page.setContent(buildEstimateHtml(estimate, 'feet', new Date()));
      const pdf = await page.pdf({ format: 'A4', path: testInfo.outputPath('estimate.pdf') });
      expect(pdf.toString('latin1').match(/\/Type\s*\/Page\b/g)).toHaveLength(1);
    });
  }
}
