/** What a member can be notified of, in the inbox and by email. Each group names what its `subjectId` identifies. */
const NOTIFICATION_KINDS = [
  // The member
  'biometricsEnabled',
  'biometricsDisabled',
  'passwordChanged',
  'emailChanged',
  'sessionRevoked',
  'dataExported',
  'planUnlinked',

  // A claim
  'claimPaid',
  'claimRejected',
  'claimDocumentsRequested',

  // A plan of either type
  'depositAccountChanged',
  'depositAccountRequired',
  'payoutReturned',

  // A savings plan
  'beneficiariesChanged',

  // A savings transaction
  'contributionFailed',

  // A mandate
  'mandateActivated',
  'mandateCancelled',
  'mandateFailed',
] as const;

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

export function isNotificationKind(kind: string): kind is NotificationKind {
  return NOTIFICATION_KINDS.some((knownKind) => knownKind === kind);
}
