import {certificatePdf} from '../../dev/sampleDocuments/certificate.js';

/** A licence as the system's file picker hands it over. */
export const pickedLicence = async fields => ({
  name: 'licence.pdf',
  mimeType: 'application/pdf',
  buffer: await certificatePdf(fields),
});

export async function addWithFile(business, fields) {
  const fileKey = await business.owner.upload(
    await certificatePdf(),
    'scan.pdf',
  );
  return business.addDocument({
    expiryDate: '2025-03-20',
    fileKeys: [fileKey],
    ...fields,
  });
}
