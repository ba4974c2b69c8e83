export default {
  manual_legend_red: 'Categorías 1 y 2; antes, I',
  manual_legend_yellow: 'Categoría 3; antes, II',
  manual_legend_blue: 'Categoría 4; antes, III',
  manual_legend_green: 'Categoría 5; antes, IV',
  manual_search: {
    title: 'Buscar un producto',
    sections: [
      {
        title: 'Escribe lo que sepas',
        text: 'En Inicio escribe al menos 2 letras de un nombre comercial, ingrediente, empresa, cultivo, plaga o número de registro. No importan los acentos, las mayúsculas ni los guiones, y no necesitas internet.',
      },
      {
        title: 'Directo a la dosis',
        text: 'Escribe la plaga y el cultivo, como «cogollero maíz», y toca un producto: se abre en las dosis de ese cultivo. Primero aparecen los nombres más parecidos y, entre ellos, los marcados «Con tabla de dosis».',
      },
      {
        title: 'Jitomate y tomate',
        text: 'Jitomate y tomate de cáscara son cultivos distintos. Si una ficha solo dice «Tomate», se muestra aparte: confirma en la etiqueta a cuál se refiere.',
      },
      {
        title: 'Ingredientes prohibidos',
        text: 'Si buscas un ingrediente de nuestra lista de prohibidos, verás desde cuándo lo está. La lista no incluye todas las prohibiciones.',
      },
      {
        title: 'Sin abrir la app',
        text: 'En iPhone, los productos aparecen en la búsqueda del sistema. En Android depende del teléfono; mantén presionado el icono de Fitoteca para ver tus favoritos y recientes.',
      },
    ],
  },
  manual_browse: {
    title: 'Explorar y filtrar',
    sections: [
      {
        title: 'Explorar',
        text: 'La pestaña Explorar ordena el catálogo por cultivo, plaga, ingrediente, empresa y tipo. Desliza el dedo por las letras del borde para saltar en la lista.',
      },
      {
        title: 'Filtro avanzado',
        text: 'Toca el botón junto al buscador. Un producto debe cumplir todos los filtros; dentro de un filtro basta con una de las opciones. Verás cuántos quedan antes de tocar «Aplicar». «Limpiar» los quita todos.',
      },
      {
        title: 'Cultivo y plaga',
        text: 'Si eliges ambos, la ficha debe indicar esa plaga en ese cultivo. Puede haber más productos registrados para ese uso cuya ficha no tenemos.',
      },
    ],
  },
  manual_product: {
    title: 'Leer la ficha de un producto',
    sections: [
      {
        title: 'Dosis',
        text: 'Elige el cultivo. Cada tarjeta da la dosis como la escribe el fabricante, contra qué plagas, cuándo y cómo aplicar, y la fecha de la ficha. Lee las condiciones: la dosis puede cambiar con el suelo o la etapa.',
      },
      {
        title: 'Sin tabla de dosis',
        text: 'El registro oficial no publica dosis, así que la mayoría de los productos no las tiene. Usa la del envase en la calculadora y la bitácora. Nunca pases la dosis de un producto a otro.',
      },
      {
        title: 'Composición',
        text: 'Una concentración con ≈ se deduce del número de registro y no sirve para calcular. La formulación también avisa cuando es inferida.',
      },
      {
        title: 'Grupo de resistencia',
        text: 'IRAC, FRAC y HRAC agrupan insecticidas, fungicidas y herbicidas por su modo de acción. Para rotar, cambia de número: 1A y 1B son el mismo grupo. «Alternativas de otro grupo» muestra opciones para el mismo uso.',
      },
      {
        title: 'Límites de residuos',
        text: 'Cada valor indica su autoridad y su fecha. Los de la US EPA son de Estados Unidos. «No disponible» no significa cero ni que no haya límite.',
      },
      {
        title: 'Correcciones y marcas nuevas',
        text: 'Toca «Reportar una corrección» al final de la ficha. Las empresas pueden pedir el alta de sus marcas en Menú, Contacto.',
      },
    ],
  },
  manual_bands: {
    title: 'Las bandas de la etiqueta',
    sections: [
      {
        title: 'Qué indica el color',
        text: 'La banda indica el peligro de intoxicación aguda para las personas. Verde no significa inofensivo: usa siempre el equipo de protección que pide la etiqueta.',
      },
      {
        title: '4 no es lo mismo que IV',
        text: 'La escala actual va de 1 a 5 y la anterior, de I a IV. La categoría 4 es azul y la IV es verde. Fitoteca muestra la categoría tal como se publicó.',
      },
      {
        title: 'Si hay duda',
        text: 'Cuando las fuentes no coinciden, verás la banda más peligrosa con un aviso. Gris significa que no tenemos la categoría.',
      },
      {
        title: 'En caso de intoxicación',
        text: 'Toca «Intoxicación» en la banda de cualquier producto para llamar a emergencias. Lleva la etiqueta al médico.',
      },
    ],
  },
  manual_intervals: {
    title: 'Reentrada, cosecha y retiro',
    sections: [
      {
        title: 'En la etiqueta',
        text: 'El tiempo de reentrada son las horas que deben pasar antes de entrar al área tratada. El intervalo de seguridad son los días entre la última aplicación y la cosecha; «SL» es sin límite. En animales, el retiro son los días antes de usar su carne o su leche.',
      },
      {
        title: 'Cómo los cuenta Fitoteca',
        text: 'Cuentan desde la hora de término o, si no la anotas, desde el final del día. En cada sitio rige la fecha más tardía, y la cosecha nunca va antes de la reentrada. Si la ficha da varios plazos, como grano y forraje, se usa el más largo.',
      },
      {
        title: 'Desconocido no es libre',
        text: 'Si falta un intervalo, el sitio dice «Intervalo desconocido: revisa la etiqueta» y nombra el producto. Tócalo para copiar el plazo del envase o marcar «La etiqueta no lo indica».',
      },
    ],
  },
  manual_compare: {
    title: 'Favoritos y comparación',
    sections: [
      {
        title: 'Favoritos',
        text: 'Toca la estrella de un producto para guardarlo. En la pestaña Favoritos ordénalos por fecha o nombre, y desliza uno a la izquierda para quitarlo; «Deshacer» lo recupera.',
      },
      {
        title: 'Comparar dos productos',
        text: 'Toca la balanza en una ficha y elige el otro producto. También puedes marcar dos en «Mismos ingredientes», entre las alternativas o en Favoritos, después de tocar «Comparar». Lo que cambia lleva la marca «Diferente». «Cambiar» sustituye cualquiera de los dos.',
      },
    ],
  },
  manual_calculator: {
    title: 'Calcular la mezcla',
    sections: [
      {
        title: 'Los cuatro datos',
        text: 'Abre la calculadora en Inicio o con «Calcular dosis», que llena la dosis mínima de ese uso. Escribe la dosis con su unidad, la superficie, el gasto de agua de tu equipo calibrado y la capacidad del tanque. Si sales del rango de la ficha, verás un aviso.',
      },
      {
        title: 'Cuando el último tanque no se llena',
        text: 'Verás dos opciones: cargas iguales sin llenar el tanque, o tanques llenos y una última carga menor. Sigue solo una, y pon siempre el producto con el agua que aparece a su lado.',
      },
      {
        title: 'Fertilizantes, ganado e instalaciones',
        text: 'Elige «Sin agua» para productos que se aplican en seco. Cambia la medida a m² o cabezas, o elige una dosis por peso vivo.',
      },
      {
        title: 'Números',
        text: 'Puedes escribir 1.5 o 1,5. Escribe los miles sin coma: 1500.',
      },
      {
        title: 'Guardar',
        text: '«Anotar en bitácora» pasa el cálculo a una aplicación. «Guardar esta mezcla» lo conserva para otro día, en el marcador de arriba.',
      },
    ],
  },
  manual_logbook: {
    title: 'Llevar la bitácora',
    sections: [
      {
        title: 'Clientes y sitios',
        text: 'En Bitácora agrega un cliente, rancho o empresa, y dentro sus sitios: lotes, potreros o instalaciones. Eliminar un sitio conserva sus aplicaciones en «Sin sitio»; eliminar un cliente las borra.',
      },
      {
        title: 'Registrar una aplicación',
        text: 'Toca «Registrar aplicación» en el cliente o en un producto. Bastan la fecha, el producto, la dosis y la cantidad tratada; el total se calcula y puedes corregirlo. Si el producto no está en el catálogo, escribe su nombre.',
      },
      {
        title: 'Para una auditoría',
        text: 'En «Intervalos y auditoría» anota la hora de término, los plazos, la variedad, el equipo, el clima, quién autorizó y el lote.',
      },
      {
        title: 'Después de guardar',
        text: 'La pestaña muestra los intervalos en curso. Abre una aplicación para editarla, repetirla o eliminarla. Si repites un grupo de resistencia en un sitio, verás un aviso.',
      },
    ],
  },
  manual_export: {
    title: 'Exportar la bitácora',
    sections: [
      {
        title: 'Elige qué exportar',
        text: 'En Bitácora o en un cliente toca «Exportar» y elige el cliente y el periodo. Se incluyen el primer y el último día.',
      },
      {
        title: 'PDF o CSV',
        text: 'El PDF agrupa por sitio, suma cada producto y lleva líneas para firmar; lo revisas antes de compartirlo. El CSV tiene una fila por aplicación y se abre en Excel.',
      },
    ],
  },
  manual_backup: {
    title: 'Respaldar y restaurar',
    sections: [
      {
        title: 'Guarda un respaldo seguido',
        text: 'Tus registros solo están en este teléfono: si lo pierdes o borras la app, se pierden. En Menú, Respaldo, toca «Guardar respaldo» y envía el archivo a un lugar seguro.',
      },
      {
        title: 'Restaurar',
        text: 'Toca «Restaurar un respaldo» y elige el archivo. Se suma a lo que ya tienes, sin duplicar ni sustituir cambios más recientes, y une los clientes con el mismo nombre. Un archivo dañado no cambia nada.',
      },
    ],
  },
  manual_update: {
    title: 'Actualizar el catálogo',
    sections: [
      {
        title: 'Se actualiza solo',
        text: 'Al abrir la app con internet, Fitoteca busca una versión nueva, como máximo cada 6 horas. Para hacerlo tú, ve a Menú, Actualización del catálogo, y toca «Buscar ahora». Si algo falla, conservas el catálogo que tenías.',
      },
      {
        title: 'Tus registros no cambian',
        text: 'Cada aplicación conserva los datos del día en que la guardaste. Un producto que sale del catálogo queda con su nombre y la marca «Retirado del catálogo». Te avisamos si cambió alguno de tus favoritos.',
      },
    ],
  },
};
