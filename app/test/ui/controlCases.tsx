import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import * as ui from '../../src/ui';
import { TestForm } from './TestForm';

const onPress = jest.fn();
const choice = { label: 'Person', options: [{ value: 'noor', label: 'Noor' }], value: 'noor', onChange: onPress };
const toggle = { label: 'Revocable', value: true, onChange: onPress };
const stepper = <ui.Stepper label="Share" valuePct={30} onChange={onPress} />;
const searchInput = <ui.SearchInput label="Search" value="Clinique" onChangeText={onPress} />;
const passwordField = <TestForm>{(field) => <ui.PasswordField {...field} label="Password" />}</TestForm>;

/** The control's name, its role, its label and an element that contains it. */
export const PRESSABLE_CASES: [string, string, string, ReactElement][] = [
  ['Button', 'button', 'Submit', <ui.Button label="Submit" onPress={onPress} />],
  ['a text Button', 'button', 'Decline', <ui.Button variant="text" label="Decline" onPress={onPress} />],
  ['a compact Button', 'button', 'Claim', <ui.Button isCompact label="Claim" onPress={onPress} />],
  ['IconButton', 'button', 'Inbox', <ui.IconButton icon={Bell} label="Inbox" size={36} onPress={onPress} />],
  ['TextLink', 'button', 'See all', <ui.TextLink label="See all" onPress={onPress} />],
  ['Chip', 'button', 'Noor', <ui.Chip label="Noor" onPress={onPress} />],
  ['ChipGroup', 'radio', 'Noor', <ui.ChipGroup {...choice} />],
  ['DropdownChip', 'button', 'Person, Noor', <ui.DropdownChip {...choice} />],
  ['SegmentedControl', 'radio', 'Noor', <ui.SegmentedControl {...choice} />],
  ['RadioGroup', 'radio', 'Noor', <ui.RadioGroup {...choice} />],
  ['SelectInput', 'button', 'Person', <ui.SelectInput {...choice} />],
  ['Switch', 'switch', 'Revocable', <ui.Switch {...toggle} />],
  ['SwitchRow', 'switch', 'Revocable', <ui.SwitchRow title="Revocable" value onChange={onPress} />],
  ['CheckboxRow', 'checkbox', 'Revocable', <ui.CheckboxRow {...toggle} />],
  ['the minus of Stepper', 'button', 'Decrease Share', stepper],
  ['the plus of Stepper', 'button', 'Increase Share', stepper],
  ['ListRow', 'button', 'Claims', <ui.ListRow title="Claims" onPress={onPress} />],
  ['Card', 'button', 'Savings', <ui.Card onPress={onPress} children={<ui.Text>Savings</ui.Text>} />],
  ['Banner', 'button', 'Retry', <ui.Banner tone="error" message="Failed." action={{ label: 'Retry', onPress }} />],
  ['the back button of Screen', 'button', 'Back', <ui.Screen title="Claim" />],
  ['the close button of Screen', 'button', 'Close', <ui.Screen title="Claim" header="close" />],
  ['the clear button of SearchInput', 'button', 'Clear search', searchInput],
  ['the reveal button of PasswordField', 'button', 'Show password', passwordField],
  [
    'DateField',
    'button',
    'Date',
    <TestForm>{(field) => <ui.DateField {...field} today="2027-01-10" label="Date" />}</TestForm>,
  ],
  ['ChipField', 'radio', 'Noor', <TestForm>{(field) => <ui.ChipField {...field} {...choice} />}</TestForm>],
  ['SelectField', 'button', 'Person', <TestForm>{(field) => <ui.SelectField {...field} {...choice} />}</TestForm>],
];

/** The input's name, its label and an element that contains it. The platform gives a text input its role. */
export const INPUT_CASES: [string, string, ReactElement][] = [
  ['TextInput', 'Name', <ui.TextInput label="Name" />],
  ['SearchInput', 'Search', searchInput],
  ['Stepper', 'Share', stepper],
  ['TextField', 'Name', <TestForm>{(field) => <ui.TextField {...field} label="Name" />}</TestForm>],
  ['EmailField', 'Email', <TestForm>{(field) => <ui.EmailField {...field} label="Email" />}</TestForm>],
  ['PasswordField', 'Password', passwordField],
  ['CodeField', 'Code', <TestForm>{(field) => <ui.CodeField {...field} label="Code" />}</TestForm>],
  ['AmountField', 'Amount', <TestForm>{(field) => <ui.AmountField {...field} label="Amount" />}</TestForm>],
  ['HeroAmountField', 'Amount', <TestForm>{(field) => <ui.HeroAmountField {...field} label="Amount" />}</TestForm>],
];
