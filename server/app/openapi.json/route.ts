import { JsonText } from '@/lib/http/definition';
import { describeApi } from '@/lib/http/openApi';
import { route } from '@/lib/http/route';

let document: JsonText | undefined;

export const GET = route({
  summary: 'This description of the API',
  role: 'anyone',
  produces: 'application/json',
  handler: async () => (document ??= new JsonText(JSON.stringify(await describeApi()))),
});
