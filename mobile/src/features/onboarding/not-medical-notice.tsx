import type { ReactNode } from 'react';

import { Notice } from '../../ui/notice';

export function NotMedicalNotice(): ReactNode {
  return (
    <Notice message="This is a journal for self-reflection, not a medical device. It doesn't diagnose or treat anything. If a symptom concerns you, see a doctor. In a crisis, contact local emergency services." />
  );
}
