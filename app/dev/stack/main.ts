import { DEMO_MEMBER, UNLINKED_INSURANCE_PLANS } from '@tandem/server/dev/demo/demoAccounts';
import * as v from 'valibot';
import { CommandError } from './CommandError';
import { runCommand } from './runCommand';
import { startApiServer } from './startApiServer';
import { startPreviewServer } from './startPreviewServer';

const portSchema = v.pipe(v.optional(v.string(), '8090'), v.digits(), v.transform(Number), v.maxValue(65_535));

function readPreviewPort(): number {
  const result = v.safeParse(portSchema, process.env.PREVIEW_PORT);
  if (!result.success) {
    throw new CommandError('PREVIEW_PORT must be a port number from 0 to 65535.');
  }
  return result.output;
}

runCommand(async () => {
  const previewPort = readPreviewPort();
  const apiServer = startApiServer(['dev/main.ts']);
  const apiUrl = await apiServer.url;
  const previewServer = await startPreviewServer(previewPort, apiServer.url);

  const [{ contractNo, certificateNo }] = UNLINKED_INSURANCE_PLANS;
  console.log(`Tandem is running. Press Ctrl-C to stop.

  Preview        ${previewServer.url}
  API            ${apiUrl}
  Demo sign-in   ${DEMO_MEMBER.email} / ${DEMO_MEMBER.password}
  Plan to link   contract ${contractNo}, certificate ${certificateNo}
  On a phone     npm run ios, or npm run android, in a second terminal
`);
});
