import type { INestApplication } from '@nestjs/common';
import { DocumentBuilder, SwaggerModule, type OpenAPIObject } from '@nestjs/swagger';
import { apiErrorSchema } from '@trip-planner/rules';
import { cleanupOpenApiDoc, createZodDto } from 'nestjs-zod';

class ApiErrorDto extends createZodDto(apiErrorSchema) {}

function describeApi(app: INestApplication): OpenAPIObject {
  const outline = new DocumentBuilder()
    .setTitle('Automated Trip Planner')
    .addBearerAuth()
    .addGlobalResponse({ status: '4XX', description: 'A refusal', type: ApiErrorDto })
    .build();
  return cleanupOpenApiDoc(SwaggerModule.createDocument(app, outline));
}

/** The page at /docs and the document at /openapi.json, made when first asked for. */
export function serveOpenApi(app: INestApplication): void {
  SwaggerModule.setup('docs', app, () => describeApi(app), {
    jsonDocumentUrl: 'openapi.json',
    raw: ['json'],
    customSiteTitle: 'Automated Trip Planner API',
    swaggerOptions: { validatorUrl: null },
  });
}
