import type { IncomingHttpHeaders } from 'node:http';

import type { paths } from '@/api/schema';

type Method = 'get' | 'post' | 'patch' | 'delete';

type JsonResponse<Status extends number, Body> = {
  responses: Record<Status, { content: { 'application/json': Body } }>;
};

/** An operation's JSON body, or else bytes or null for 204. */
type SuccessBody<Operation> =
  Operation extends JsonResponse<200, infer Body> ? Body : Uint8Array | null;

type Operations = {
  [Path in keyof paths]: {
    [Name in Method]: paths[Path][Name] extends object
      ? { route: `${Uppercase<Name>} ${Path}`; body: SuccessBody<paths[Path][Name]> }
      : never;
  }[Method];
}[keyof paths];

/** A method and path template from the OpenAPI file, such as "GET /clients/{client_id}". */
export type Route = Operations['route'];

export interface RecordedRequest {
  route: Route;
  url: URL;
  pathParameters: Record<string, string>;
  headers: IncomingHttpHeaders;
  body: string;
}

type RouteBody<Name extends Route> = Extract<Operations, { route: Name }>['body'];

export type CannedResponse<Name extends Route> =
  RouteBody<Name> | ((request: RecordedRequest) => RouteBody<Name> | Promise<RouteBody<Name>>);

export type CannedResponses = { [Name in Route]?: CannedResponse<Name> };
