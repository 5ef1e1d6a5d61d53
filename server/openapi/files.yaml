paths:
  /files:
    post:
      operationId: uploadFile
      summary: Upload a PDF, JPEG or PNG
      description: >-
        The type is detected from the content. A PDF is stored byte for byte. An
        image is stored upright and without metadata, and gets a thumbnail.
        Error codes: file_too_large (over 10,485,760 bytes),
        unsupported_file_type, image_too_large (over 50 megapixels),
        invalid_image, incomplete_upload and storage_unavailable.
      tags: [Files]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: Its filename parameter may be percent-encoded.
      responses:
        '201':
          description: The stored file.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
        default:
          $ref: '#/components/responses/Error'
  /files/{id}:
    get:
      operationId: downloadFile
      summary: Download a file or its thumbnail
      description: >-
        A file is readable by its uploader and by whoever can read a record that
        refers to it. Any other file, and the thumbnail of a PDF, is a 404.
      tags: [Files]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
        - name: variant
          in: query
          schema:
            $ref: '#/components/schemas/FileVariant'
      responses:
        '200':
          description: The content, as application/pdf, image/jpeg or image/png.
          content:
            '*/*':
              schema:
                type: string
                format: binary
        default:
          $ref: '#/components/responses/Error'
  /files/{id}/metadata:
    get:
      operationId: getFileMetadata
      summary: Get the name, type and size of a file
      tags: [Files]
      security: [{}, {bearerAuth: []}]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The file.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/File'
        default:
          $ref: '#/components/responses/Error'
components:
  schemas:
    FilePath:
      type: string
      pattern: '^/files/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    FileVariant:
      type: string
      enum: [original, thumbnail]
    File:
      type: object
      required: [id, path, mime, sizeBytes, fileName]
      properties:
        id:
          type: string
          format: uuid
        path:
          $ref: '#/components/schemas/FilePath'
        mime:
          type: string
          description: application/pdf, image/jpeg or image/png.
        sizeBytes:
          type: integer
          format: int64
        fileName:
          type: string
