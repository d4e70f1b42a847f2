import { petHandlers, type PetOperation } from './pet-operations'
import { photoHandlers, type PhotoOperation } from './photo-operations'
import type { OperationHandler } from './types'
import { vetHandlers, type VetOperation } from './vet-operations'

/** Operations are stored on the device, so a released shape must stay readable. */
export type Operation = PetOperation | PhotoOperation | VetOperation

export type HandlersByType<T extends { type: string }> = {
  [Type in T['type']]: OperationHandler<Extract<T, { type: Type }>>
}

const HANDLERS: HandlersByType<Operation> = { ...petHandlers, ...photoHandlers, ...vetHandlers }

export function getHandler(operation: Operation): OperationHandler<Operation> {
  return HANDLERS[operation.type] as OperationHandler<Operation>
}

/** Returns true if `operation` needs the row that `prerequisite` creates. */
export function dependsOnOperation(operation: Operation, prerequisite: Operation): boolean {
  const createdId = getHandler(prerequisite).getCreatedId?.(prerequisite)
  if (createdId === undefined || operation === prerequisite) return false
  const requiredIds = getHandler(operation).getRequiredIds?.(operation) ?? []
  return operation.petId === createdId || requiredIds.includes(createdId)
}
