import * as v from 'valibot';
import type { Language } from '../language';

/** Change it together with the text below: the server stores the text of the version that the member accepted. */
export const MANDATE_AGREEMENT_VERSION = '2027-01';

export const mandateAgreementSchema = v.object({
  title: v.string(),
  sections: v.array(v.object({ heading: v.string(), body: v.string() })),
});

export type MandateAgreement = v.InferOutput<typeof mandateAgreementSchema>;

interface Payee {
  name: string;
  phone: string;
}

// The sections cover the mandatory elements of Payments Canada Rule H1.
const AGREEMENT_BUILDERS: Record<Language, (payee: Payee) => MandateAgreement> = {
  en: ({ name, phone }) => ({
    title: 'Pre-authorized debit agreement',
    sections: [
      {
        heading: 'Your authorization',
        body: `You authorize ${name} to debit the bank account that you provide, to pay contributions to your group savings. You confirm that you can authorize debits from this account on your own.`,
      },
      {
        heading: 'Amount and timing',
        body: 'Debits are sporadic and their amount varies. We debit your account only when you confirm a contribution in the app, and only for the amount that you confirm.',
      },
      { heading: 'Category', body: 'These are personal pre-authorized debits.' },
      {
        heading: 'How to cancel',
        body: `You can cancel this agreement at any time, without notice, in the app or by calling ${name} at ${phone}. A debit already sent to your bank still goes through. Your financial institution or payments.ca can give you a sample cancellation form and explain your right to cancel.`,
      },
      {
        heading: 'Your recourse',
        body: 'You have recourse rights if a debit does not comply with this agreement. For example, you can be reimbursed for a debit that you did not authorize or that does not match this agreement. To learn more about these rights, contact your financial institution or visit payments.ca.',
      },
    ],
  }),
  fr: ({ name, phone }) => ({
    title: 'Accord de débit préautorisé',
    sections: [
      {
        heading: 'Votre autorisation',
        body: `Vous autorisez ${name} à débiter le compte bancaire que vous indiquez pour verser des cotisations à votre épargne collective. Vous confirmez que votre seule autorisation suffit pour débiter ce compte.`,
      },
      {
        heading: 'Montant et fréquence',
        body: 'Les débits sont sporadiques et leur montant varie. Nous débitons votre compte seulement lorsque vous confirmez une cotisation dans l’application, et seulement du montant confirmé.',
      },
      { heading: 'Catégorie', body: 'Il s’agit de débits préautorisés personnels.' },
      {
        heading: 'Annulation',
        body: `Vous pouvez annuler cet accord en tout temps, sans préavis, dans l’application ou en appelant ${name} au ${phone}. Un débit déjà transmis à votre institution sera tout de même effectué. Votre institution financière ou paiements.ca peut vous fournir un modèle de formulaire d’annulation et vous renseigner sur ce droit.`,
      },
      {
        heading: 'Vos recours',
        body: 'Vous avez des droits de recours si un débit n’est pas conforme à cet accord. Par exemple, vous pouvez obtenir le remboursement d’un débit que vous n’avez pas autorisé ou qui ne respecte pas cet accord. Pour en savoir plus sur ces droits, communiquez avec votre institution financière ou visitez paiements.ca.',
      },
    ],
  }),
};

/** `payee` is the insurer. */
export function buildMandateAgreement(payee: Payee, language: Language): MandateAgreement {
  return AGREEMENT_BUILDERS[language](payee);
}
