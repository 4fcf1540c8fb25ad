import { fieldsOf, inputClasses } from '@cantera/domain/input/registry';
import type { INestApplication } from '@nestjs/common';
import {
  ApiProperty,
  DocumentBuilder,
  SwaggerModule,
  type ApiPropertyOptions,
  type OpenAPIObject,
} from '@nestjs/swagger';

/** The domain's input classes cannot import Swagger, since the app shares them, so they are described here. */
function describeInputs(): void {
  for (const inputClass of inputClasses()) {
    for (const [name, { schema, itemClass, presence }] of fieldsOf(inputClass)) {
      const options = {
        ...schema,
        ...(itemClass && { type: schema?.type === 'array' ? [itemClass] : itemClass }),
        required: !presence,
        nullable: presence === 'optional',
      };
      ApiProperty(options as ApiPropertyOptions)(inputClass.prototype as object, name);
    }
  }
}

export function serveOpenApi(app: INestApplication): void {
  const createDocument = (): OpenAPIObject => {
    describeInputs();
    const outline = new DocumentBuilder()
      .setTitle('Cantera API')
      .addBearerAuth()
      .addSecurityRequirements('bearer')
      .build();
    return SwaggerModule.createDocument(app, outline);
  };
  SwaggerModule.setup('api/docs', app, createDocument, { swaggerOptions: { validatorUrl: null } });
}
