import type { Migration } from 'kysely';
import * as infrastructure from './0100_infrastructure';
import * as auth from './0200_auth';
import * as notifications from './0300_notifications';
import * as plans from './0400_plans';
import * as insurance from './0500_insurance';
import * as claims from './0600_claims';
import * as deposits from './0700_deposits';
import * as providers from './0800_providers';
import * as savings from './1000_savings';
import * as mandates from './1010_mandates';
import * as ledger from './1020_ledger';
import * as addresses from './1030_addresses';
import * as bankFiles from './1100_bank_files';

/** Applied in the order of their names. The imports are static so that the production build contains them. */
export const MIGRATIONS: Record<string, Migration> = {
  '0100_infrastructure': infrastructure,
  '0200_auth': auth,
  '0300_notifications': notifications,
  '0400_plans': plans,
  '0500_insurance': insurance,
  '0600_claims': claims,
  '0700_deposits': deposits,
  '0800_providers': providers,
  '1000_savings': savings,
  '1010_mandates': mandates,
  '1020_ledger': ledger,
  '1030_addresses': addresses,
  '1100_bank_files': bankFiles,
};
