import { dismissReport } from './closeReports';
import { findTakedownSubject } from './findTakedownSubject';
import { reportInquiry } from './reportInquiry';
import { restoreContent } from './restoreContent';
import { signEvidenceImage } from './signEvidenceImage';
import { addStaffMember, listStaffMembers, removeStaffMember } from './staffMembers';
import { takeDownContent } from './takeDownContent';

export const moderationHandlers = {
  addStaffMember,
  dismissReport,
  findTakedownSubject,
  listStaffMembers,
  removeStaffMember,
  reportInquiry,
  restoreContent,
  signEvidenceImage,
  takeDownContent,
};
