import type { components, paths } from './schema';

export type Schemas = components['schemas'];

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

/** The path templates that support `Method`. */
export type ApiPath<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path] extends Record<Method, object> ? Path : never;
}[keyof paths];

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method];

type JsonContent<Body> = { content: { 'application/json': Body } };

type UrlParameters<Op> = Op extends { parameters: infer Parameters }
  ? Pick<Parameters, keyof Parameters & ('path' | 'query')>
  : never;

type RequestBody<Op> = Op extends { requestBody: JsonContent<infer Body> }
  ? { body: Body }
  : { body?: never };

export type RequestOptions<Op> = UrlParameters<Op> &
  RequestBody<Op> & { idempotencyKey?: string; signal?: AbortSignal };

export type FormFields<Op> = Op extends {
  requestBody: { content: { 'multipart/form-data': infer Form } };
}
  ? Omit<Form, 'file'>
  : never;

type SuccessResponse<Op> = Op extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)]
  : never;

type ResponseContent<Response> = Response extends JsonContent<infer Body> ? Body : undefined;

export type ResponseBody<Op> = ResponseContent<SuccessResponse<Op>>;
